import { upgradeToHttps } from '../../src/utils/urls';

describe('upgradeToHttps', () => {
  it.each([
    ['http://news.example', 'https://news.example'],
    ['HTTP://news.example/a?b=http://c', 'https://news.example/a?b=http://c'],
  ])('upgrades %s', (url, expected) => {
    expect(upgradeToHttps(url)).toBe(expected);
  });

  it.each(['https://news.example/a', 'http://127.0.0.1:8080/a'])('keeps %s', url => {
    expect(upgradeToHttps(url)).toBe(url);
  });
});
