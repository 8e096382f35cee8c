import { parseApiUrl } from './apiUrl.js';

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' https://api.example.com:8443/ ', 'https://api.example.com:8443'],
  ['https://example.com/floornote/', 'https://example.com/floornote'],
])('normalises %j', (value, expectedUrl) => {
  expect(parseApiUrl(value)).toBe(expectedUrl);
});

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'refuses %j',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
  },
);
