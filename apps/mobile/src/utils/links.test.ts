import { readLink } from './links';

test.each([
  ['twinpicks://invite/abc', '/app/invite/abc'],
  ['twinpicks:///app/invite/abc', '/app/invite/abc'],
  ['exp://192.168.1.4:8081/--/swipe?feed=popular', '/app/swipe?feed=popular'],
  ['https://example.org/app/title/movie:550#top', '/app/title/movie:550'],
  ['twinpicks://apple', '/app/apple'],
  ['exp://192.168.1.4:8081', '/app'],
  ['https://example.org/app/?utm=1', '/app'],
  ['https://example.org/app/sign-in', '/app'],
])('%s opens %s', (url, path) => {
  expect(readLink(url)).toEqual({ path });
});

test.each(['https://example.org/app/sign-in#token=a-_9', 'twinpicks://sign-in?token=a-_9'])(
  '%s carries a token, which is kept out of the path',
  url => expect(readLink(url)).toEqual({ path: '/app', signInToken: 'a-_9' }),
);
