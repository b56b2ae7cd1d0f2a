import Constants from 'expo-constants';
import { z } from 'zod/v3';

const settingsSchema = z.object({
  firebase: z.object({ apiKey: z.string(), projectId: z.string(), appId: z.string() }),
  googleClientId: z.string(),
});

export function readSettings(): z.infer<typeof settingsSchema> {
  const { firebase, googleClientIds } = Constants.expoConfig?.extra ?? {};
  return settingsSchema.parse({
    firebase,
    googleClientId: googleClientIds?.[process.env.EXPO_OS ?? ''],
  });
}
