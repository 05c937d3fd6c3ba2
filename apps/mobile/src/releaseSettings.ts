import { z } from 'zod';

const releaseSettingsSchema = z.object({
  apiUrl: z
    .url({ protocol: /^https$/, error: 'EXPO_PUBLIC_API_URL must be an https address' })
    .transform((url) => url.replace(/\/+$/, '')),
  googleWebClientId: z.string({ error: 'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID is required' }).min(1),
  operator: z.object({
    name: z.string({ error: 'EXPO_PUBLIC_OPERATOR_NAME is required' }).trim().min(1),
    email: z.email({ error: 'EXPO_PUBLIC_OPERATOR_EMAIL must be an email address' }),
  }),
});

export type ReleaseSettings = z.output<typeof releaseSettingsSchema>;

/** Throws on a missing or unsafe value. Expo inlines EXPO_PUBLIC_ variables when it bundles. */
export function readReleaseSettings(): ReleaseSettings {
  const result = releaseSettingsSchema.safeParse({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    operator: {
      name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
      email: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
    },
  });
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data;
}
