import * as fc from 'fast-check';
import { parseStartChannel } from './startChannel';

it.each([
  [' 123 ', { kind: 'absolute', channel: 123 }],
  ['!Gate: left:7', { kind: 'controller', name: 'Gate: left', channel: 7 }],
  ['>Roof Left:1', { kind: 'afterModel', name: 'Roof Left', channel: 1 }],
  ['@#Tree:4', { kind: 'withModel', name: '#Tree', channel: 4 }],
  ['#201:1', { kind: 'universe', ip: null, universe: 201, channel: 1 }],
  ['#127.0.1.11:201:9', { kind: 'universe', ip: '127.0.1.11', universe: 201, channel: 9 }],
  ['!Garage', null],
  ['#one:1', null],
])('reads %j', (typed, parsed) => expect(parseStartChannel(typed)).toEqual(parsed));

it('reads any text as nothing, or as the number that it ends with', () => {
  const property = fc.property(
    fc.string({ unit: fc.constantFrom(...'!>@#:0129 .a\n') }),
    (text) => {
      const parsed = parseStartChannel(text);
      expect(parsed?.channel).toBe(parsed ? Number(/\d+$/.exec(text.trim())[0]) : undefined);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 5000 });
});
