import { readServerAddress } from './serverAddress';

test.each([
  [' Sync.Example.org/ ', { url: 'https://sync.example.org' }],
  ['HTTPS://example.org:8443/cobblewatt/', { url: 'https://example.org:8443/cobblewatt' }],
  ['localhost:8787', { url: 'http://localhost:8787' }],
  ['http://[::1]:8787', { url: 'http://[::1]:8787' }],
  ['http://example.org', { problem: 'needsTls' }],
  ['http://127.0.0.1.example.org', { problem: 'needsTls' }],
  ['http://localhost@example.org', { problem: 'notAnAddress' }],
  ['https:/example.org', { problem: 'notAnAddress' }],
  ['ftp://example.org', { problem: 'notAnAddress' }],
  ['my server', { problem: 'notAnAddress' }],
  ['', { problem: 'notAnAddress' }],
])('the address %j reads as %j', (typed, expected) => {
  expect(readServerAddress(typed)).toEqual(expected);
});
