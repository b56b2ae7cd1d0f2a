import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

/** Resolves to Google's ID token, or to nothing when the viewer closes the prompt. */
async function promptForGoogleToken(clientId: string): Promise<string | undefined> {
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'profile', 'email'],
    extraParams: { prompt: 'select_account' },
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success') return undefined;

  // Exchanged here, because the provider hook's own exchange lets a failure go unseen.
  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    discovery,
  );
  return idToken;
}

export function createGooglePrompt(clientId: string): () => Promise<string | undefined> {
  return () => promptForGoogleToken(clientId);
}
