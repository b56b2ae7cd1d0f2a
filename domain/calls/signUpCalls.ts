import { z } from 'zod/v3';
import { accountSchema, preferencesSchema, usernameSchema } from '@/domain/entities/profile';
import { defineCalls } from './call';

export const signUpCalls = defineCalls('signUp', {
  checkUsername: {
    request: z.object({ username: usernameSchema }),
    reply: z.object({ available: z.boolean() }),
  },
  createProfile: {
    request: z.object({ username: usernameSchema, preferences: preferencesSchema }),
    reply: accountSchema,
  },
});

export const USERNAME_TAKEN = 'That username is taken. Try another.';
