import { parseApiUrl } from './apiUrl';

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://example.com/api/')).toBe('https://example.com/api');
});

test.each([undefined, '', 'example.com', 'ftp://example.com', 'https://example.com?a=1'])(
  'rejects %p and names the setting',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
