import { expect, test } from 'vitest';
import { redirectSystemPath } from './redirectSystemPath';

test('ignores the OAuth redirect', () => {
  expect(redirectSystemPath({ path: 'app.houselights:/oauthredirect?code=1' })).toBeNull();
});

test('passes a deep link through', () => {
  const path = 'houselights://search?q=oauthredirect';
  expect(redirectSystemPath({ path })).toBe(path);
});
