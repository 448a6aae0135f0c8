import * as fc from 'fast-check';
import { connectionForm, parseHost } from './address';
import { hostsToScan } from './subnet';

it.each([
  [' 192.168.1.5 ', '192.168.1.5', null],
  ['192. 168. 1. 5', '192.168.1.5', null],
  ['192.168.001.010', '192.168.1.10', null],
  ['１９２。１６８。１。５', '192.168.1.5', null],
  ['HTTP://192.168.1.5:49914/getVersion?x', '192.168.1.5', 49914],
  ['Show-PC.Local.', 'show-pc.local', null],
  ['\u200bpc.lan:49913', 'pc.lan', 49913],
  ['\\\\SHOW_PC', 'show_pc', null],
])('reads %j', (typed, host, port) => expect(parseHost(typed)).toEqual({ host, port }));

it.each([
  ['', /Enter the desktop/],
  ['192,168,1,5', /dots.*not commas/],
  ['192 168 1 5', /dots.*not spaces/],
  ['192.168.1', /four numbers.*has 3/],
  ['192.168..5', /missing/],
  ['192.168.1.300', /255 at most, not 300/],
  ['192.168.l.5', /only digits/],
  ['https://pc.local', /plain http only. Remove https/],
  ['fe80::1', /IPv6/],
  ['my pc', /spaces/],
  ['user@pc', /can't contain @/],
  ['pc:70000', /1 to 65535/],
])('names what is wrong with %j', (typed, cause) => expect(parseHost(typed).error).toMatch(cause));

it('gives an error, or a host that a URL keeps as it is', () => {
  const piece = fc.oneof(
    fc.constantFrom(...'.:/@#- ', 'http://', '0x', '010', '127', '256', 'pc', 'xn--'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const property = fc.property(fc.array(piece), (pieces) => {
    const { host, error } = parseHost(pieces.join(''));
    if (error === undefined && !host.includes('xn--'))
      expect(new URL(`http://${host}/`).hostname).toBe(host);
    else expect(error ?? host).toBeTruthy();
  });
  fc.assert(property, { seed: 1, numRuns: 5000 });
});

it('checks the port and the label, which defaults to the host', () => {
  const parse = (fields) =>
    connectionForm.safeParse({ host: 'pc', port: '49913', label: ' ', ...fields });
  expect(parse({ port: ' 49,914 ' }).data).toEqual({ host: 'pc', port: 49914, label: 'pc' });
  expect(['0', '65536', '80.5', '', '1e3'].map((port) => parse({ port }).success)).not.toContain(
    true,
  );
  expect([40, 41].map((length) => parse({ label: '🎄'.repeat(length) }).success)).toEqual([
    true,
    false,
  ]);
});

it('scans the own subnet only, nearest first, and 1,024 addresses at most', () => {
  const small = hostsToScan({ address: '127.0.5.2', mask: '255.255.255.0' });
  expect(small.slice(0, 4)).toEqual(['127.0.5.2', '127.0.5.1', '127.0.5.3', '127.0.5.4']);
  expect([small.length, small.at(-1)]).toEqual([254, '127.0.5.254']);
  expect(hostsToScan({ address: '127.0.5.2', mask: '255.255.0.0' })).toHaveLength(1024);
  expect(hostsToScan({ address: '203.0.113.5', mask: '255.255.255.0' })).toEqual([]);
  expect(hostsToScan({ address: 'pc.local', mask: '255.255.255.0' })).toEqual([]);
});
