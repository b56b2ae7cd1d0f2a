import { useMutation } from '@tanstack/react-query';
import { usePorts } from '../di/AppPorts';

interface SignInModel {
  signIn: () => void;
  busy: boolean;
  problem: string | undefined;
}

export function useSignIn(): SignInModel {
  const { sessions, promptForGoogleToken } = usePorts();
  const attempt = useMutation({
    async mutationFn() {
      const token = await promptForGoogleToken();
      if (!token) return 'cancelled';
      await sessions.signIn(token);
      return 'signedIn';
    },
  });

  let problem: string | undefined;
  if (attempt.isError) problem = 'We couldn’t sign you in. Check your connection and try again.';
  if (attempt.data === 'cancelled') problem = 'Sign-in was cancelled.';
  // It stays busy after signing in, while the profile is fetched.
  return {
    signIn: () => attempt.mutate(),
    busy: attempt.isPending || attempt.data === 'signedIn',
    problem,
  };
}
