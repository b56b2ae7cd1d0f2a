import { AuthRequest, makeRedirectUri, ResponseType } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';

async function promptForGoogleToken(clientId: string): Promise<string | undefined> {
  const result = await new AuthRequest({
    clientId,
    redirectUri: makeRedirectUri(),
    scopes: ['openid', 'profile', 'email'],
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: randomUUID(), prompt: 'select_account' },
  }).promptAsync(discovery);
  if (result.type === 'error') throw result.error;
  return result.type === 'success' ? result.params.id_token : undefined;
}

/** Call at start-up: Google redirects its popup to this app, which must pass the result to its opener. */
export function createGooglePrompt(clientId: string): () => Promise<string | undefined> {
  maybeCompleteAuthSession();
  return () => promptForGoogleToken(clientId);
}
