import { getRealtimeUrl, isCleartextUrl, normaliseServerAddress } from '../serverAddress';

// Expo installs this implementation as the global URL on the phone.
const { URL: PhoneUrl } = require('whatwg-url-minimum');

describe.each([
  ['Node', URL],
  ['the phone', PhoneUrl],
])('with the URL implementation of %s', (_name, implementation) => {
  const nodeUrl = URL;
  beforeAll(() => void (globalThis.URL = implementation));
  afterAll(() => void (globalThis.URL = nodeUrl));

  it.each([
    ['host', 'https://host'],
    ['HOST/', 'https://host'],
    ['host:8443/alarm', 'https://host:8443/alarm'],
    ['host/Alarm/', 'https://host/Alarm'],
    [' https://host:8443/alarm/ ', 'https://host:8443/alarm'],
    ['HTTPS://Host:443/?lang=de#top', 'https://host'],
    ['http://10.0.0.5:4000', 'http://10.0.0.5:4000'],
    ['localhost:4000', 'http://localhost:4000'],
    ['127.0.0.1:4000/', 'http://127.0.0.1:4000'],
    ['[::1]:4000', 'http://[::1]:4000'],
    ['https://localhost', 'https://localhost'],
    ['localhost.example.org', 'https://localhost.example.org'],
    ['ａｌａｒｍ．ｅｘａｍｐｌｅ：８４４３', 'https://alarm.example:8443'],
    ['\u200bhost\n', 'https://host'],
  ])('normalises %j to %s', (address, expectedUrl) => {
    expect(normaliseServerAddress(address)).toBe(expectedUrl);
  });

  it.each([
    '',
    'two words',
    'ftp://host',
    'https:/host',
    'https//host',
    'https://',
    'host:99999',
    'user:pin@host',
    'a..b',
  ])('rejects %j', address => {
    expect(normaliseServerAddress(address)).toBeUndefined();
  });

  it.each([
    ['http://host', true],
    ['http://127.0.0.1.example.org', true],
    ['http://127.0.0.1:4000', false],
    ['https://host', false],
  ])('classifies %s as cleartext: %s', (url, isCleartext) => {
    expect(isCleartextUrl(url)).toBe(isCleartext);
  });
});

it('keeps the sub-path in the WebSocket URL', () => {
  expect(getRealtimeUrl('https://host:8443/alarm')).toBe('wss://host:8443/alarm/realtime');
});
