import { reachableHosts } from '../../tools/serve/addresses';

const card = (address, internal = false) => [
  { family: 'IPv4', address, internal },
  { family: 'IPv6', address: 'fe80::1', internal },
];

it("names the home network's address before a virtual machine's", () => {
  const interfaces = {
    lo: card('127.0.0.1', true),
    docker: card('172.17.0.1'),
    wifi: card('192.168.1.5'),
  };
  expect(reachableHosts('0.0.0.0', interfaces)).toEqual(['192.168.1.5', '172.17.0.1']);
  expect(reachableHosts('0.0.0.0', { lo: interfaces.lo })).toEqual(['127.0.0.1']);
  expect(reachableHosts('127.0.0.2', interfaces)).toEqual(['127.0.0.2']);
});
