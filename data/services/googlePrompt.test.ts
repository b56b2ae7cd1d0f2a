import { exchangeCodeAsync } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { describe, expect, test, vi } from 'vitest';
import { createGooglePrompt as createPhonePrompt } from './googlePrompt.ts';
import { createGooglePrompt as createWebPrompt } from './googlePrompt.web.ts';

const promptAsync = vi.hoisted(() => vi.fn());

vi.mock('expo-application', () => ({ applicationId: 'app.houselights' }));
vi.mock('expo-auth-session', () => ({
  AuthRequest: class {
    promptAsync = promptAsync;
  },
  ResponseType: { IdToken: 'id_token' },
  exchangeCodeAsync: vi.fn(),
  makeRedirectUri: vi.fn(),
}));
vi.mock('expo-auth-session/providers/google', () => ({ discovery: {} }));
vi.mock('expo-crypto', () => ({ randomUUID: vi.fn() }));
vi.mock('expo-web-browser', () => ({ maybeCompleteAuthSession: vi.fn() }));

test('creating the web prompt completes a returning popup', () => {
  createWebPrompt('client');
  expect(maybeCompleteAuthSession).toHaveBeenCalledOnce();
});

test('the phone prompt rejects when the code exchange fails', async () => {
  promptAsync.mockResolvedValue({ type: 'success', params: { code: 'code' } });
  exchangeCodeAsync.mockRejectedValue(new Error('invalid_grant'));
  await expect(createPhonePrompt('client')()).rejects.toThrow('invalid_grant');
});

describe.each([
  ['phone', createPhonePrompt],
  ['web', createWebPrompt],
])('the %s prompt', (_platform, createPrompt) => {
  test('resolves to undefined when cancelled', async () => {
    promptAsync.mockResolvedValue({ type: 'cancel' });
    expect(await createPrompt('client')()).toBeUndefined();
  });

  test('rejects with the provider’s error', async () => {
    promptAsync.mockResolvedValue({ type: 'error', error: new Error('access_denied') });
    await expect(createPrompt('client')()).rejects.toThrow('access_denied');
  });
});
