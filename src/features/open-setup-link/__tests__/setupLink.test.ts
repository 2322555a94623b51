import { parseSetupLink } from '../model/setupLink';

it.each([
  [
    'klaxa://setup?address=https%3A%2F%2Falarm.example%3A8443%2Fklaxa',
    'https://alarm.example:8443/klaxa',
  ],
  ['KLAXA://setup/?source=mail&address=alarm.example#top', 'https://alarm.example'],
  ['klaxa://setup?address=http://10.0.0.5:4000/', 'http://10.0.0.5:4000'],
])('reads the address of %s', (url, expectedAddress) => {
  expect(parseSetupLink(url)).toBe(expectedAddress);
});

it.each([
  'klaxa://setup',
  'klaxa://setup?address=',
  'klaxa://setup?address=%E0%A4%A',
  'klaxa://setup?address=ftp%3A%2F%2Falarm.example',
  'klaxa://setup?address=https%3A%2F%2Falarm.example%40other.example',
  'klaxa://alarm?address=alarm.example',
  'https://setup?address=alarm.example',
])('ignores %s', url => {
  expect(parseSetupLink(url)).toBeUndefined();
});
