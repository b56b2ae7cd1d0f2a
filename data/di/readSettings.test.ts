import { expect, test } from 'vitest';
import { readSettings } from './readSettings';

const COMPLETE = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'houselights-prod',
  FIREBASE_APP_ID: '1:2:web:3',
  GOOGLE_WEB_CLIENT_ID: '1.apps.googleusercontent.com',
};

test('a complete configuration needs no Sentry and no other platform’s client', () => {
  expect(readSettings(COMPLETE, 'web').settings).toMatchObject({
    googleClientId: COMPLETE.GOOGLE_WEB_CLIENT_ID,
  });
});

test('names each setting that is missing or malformed', () => {
  const given = { ...COMPLETE, FIREBASE_API_KEY: undefined, SENTRY_DSN: 'not an address' };
  expect(readSettings(given, 'ios')).toEqual({
    faults: ['FIREBASE_API_KEY', 'SENTRY_DSN', 'GOOGLE_IOS_CLIENT_ID'],
  });
});
