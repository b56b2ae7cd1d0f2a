import { z } from 'zod/v3';

const settingsSchema = z.object({
  FIREBASE_API_KEY: z.string().min(1),
  FIREBASE_PROJECT_ID: z.string().regex(/^[a-z][a-z0-9-]{4,29}$/),
  FIREBASE_APP_ID: z.string().min(1),
  SENTRY_DSN: z.string().url().optional(),
});
const clientIdSchema = z.string().endsWith('.apps.googleusercontent.com');

type Settings = z.infer<typeof settingsSchema> & { googleClientId: string };

/** Checks the build's configuration. A platform needs only its own Google client. */
export function readSettings(
  given: Record<string, unknown> = {},
  platform = 'web',
): { settings: Settings; faults?: undefined } | { settings?: undefined; faults: string[] } {
  const clientIdName = `GOOGLE_${platform.toUpperCase()}_CLIENT_ID`;
  const { data, error } = settingsSchema.safeParse(given);
  const googleClientId = clientIdSchema.safeParse(given[clientIdName]).data;
  if (data && googleClientId) return { settings: { ...data, googleClientId } };
  const faults = error?.issues.map((issue) => issue.path.join()) ?? [];
  return { faults: googleClientId ? faults : [...faults, clientIdName] };
}
