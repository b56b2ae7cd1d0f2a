/**
 * Android delivers Google's OAuth redirect to the router as well as to expo-auth-session.
 * Returning null keeps the current route, where the router would otherwise open "not found".
 */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return /^[\w.]+:\/+oauthredirect/.test(path) ? null : path;
}
