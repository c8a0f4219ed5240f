import { selectLanHost } from './host';

const loopback = [{ address: '127.0.0.1' }];

it('selects the private IPv4 address of a physical interface', () => {
  const en0 = [{ address: 'fe80::1' }, { address: '192.168.1.20' }];

  expect(selectLanHost({ lo: loopback, en0 })).toBe('192.168.1.20');
});

it('skips container interfaces', () => {
  expect(selectLanHost({ docker0: [{ address: '172.17.0.1' }], wlan0: [{ address: '10.0.0.5' }] })).toBe(
    '10.0.0.5',
  );
});

it('refuses to expose the emulators on a public address', () => {
  expect(() => selectLanHost({ lo: loopback, eth0: [{ address: '203.0.113.7' }] })).toThrow(
    'private IPv4 address',
  );
});
