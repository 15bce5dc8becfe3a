import { serverUrlFrom } from './server-url';

test.each([
  ['lookbook.example.com', 'https://lookbook.example.com'],
  ['  HTTPS://Lookbook.Example.com/ ', 'https://lookbook.example.com'],
  ['example.com/Lookbook/api/v1/', 'https://example.com/Lookbook'],
  ['192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['studio.local:4000', 'http://studio.local:4000'],
  ['10.example.com', 'https://10.example.com'],
  ['https://192.168.1.20', 'https://192.168.1.20'],
  ['http://[::1]:4000', 'http://[::1]:4000'],
  ['', null],
  ['my server', null],
  ['https://', null],
  ['ftp://example.com', null],
  ['name@example.com', null],
])('%j is %j', (typed, url) => expect(serverUrlFrom(typed)).toBe(url));
