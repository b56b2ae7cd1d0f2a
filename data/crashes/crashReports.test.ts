import { captureException, init } from '@sentry/react-native';
import { beforeEach, expect, test, vi } from 'vitest';
import { scrubReport } from './scrubReport';
import { startCrashReports } from './startCrashReports';

vi.mock('@sentry/react-native', () => ({ init: vi.fn(), captureException: vi.fn() }));
beforeEach(() => void vi.resetAllMocks());

test('a report keeps its stack, and loses notes, tokens and e-mail addresses', () => {
  const stacktrace = { frames: [{ function: 'saveNote' }] };
  const token = 'eyJhbGciOiJSUzI1NiJ9.eyJzdWIiOiIxMjM0In0.c2ln';
  const report = scrubReport({
    user: { email: 'ana@mail.test' },
    request: { url: `https://app.test/#id_token=${token}` },
    breadcrumbs: [{ message: 'cried at the end' }],
    extra: { note: 'cried at the end' },
    exception: {
      values: [
        {
          type: 'TypeError',
          stacktrace,
          value: `Bad note "I "cried" at the end" of ana@mail.test with ${token}`,
        },
      ],
    },
  });
  expect(report.exception.values).toEqual([
    { type: 'TypeError', stacktrace, value: 'Bad note [removed] of [removed] with [removed]' },
  ]);
  expect(JSON.stringify(report)).not.toMatch(/cried|ana@|eyJ/);
});

test('Sentry starts once, with the scrubber, however many errors are reported', async () => {
  const report = startCrashReports('https://key@sentry.test/1');
  report(new Error('one'));
  report(new Error('two'));
  await vi.waitFor(() => expect(captureException).toHaveBeenCalledTimes(2));
  expect(init).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ beforeSend: scrubReport }),
  );
});

test('a Sentry that cannot start throws nothing into the app', async () => {
  init.mockImplementation(() => {
    throw new Error('broken');
  });
  startCrashReports('https://key@sentry.test/1')(new Error('one'));
  await vi.waitFor(() => expect(init).toHaveBeenCalled());
  expect(captureException).not.toHaveBeenCalled();
});
