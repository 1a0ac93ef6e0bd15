import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });
export const webhookSecretSchema = z
  .string()
  .regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/, 'Expected "whsec_" and at least 24 bytes in base64');

const settingsSchema = z.object({
  PLATFORM_API_SECRET: webhookSecretSchema,
  PLATFORM_WEBHOOK_URL: httpsUrlSchema,
  PLATFORM_WEBHOOK_SECRET: webhookSecretSchema,
  PUSH_WEBHOOK_URL: httpsUrlSchema,
  S3_BUCKET_URL: httpsUrlSchema,
  S3_REGION: z.string().min(1),
  S3_ACCESS_KEY_ID: z.string().min(1),
  S3_SECRET_ACCESS_KEY: z.string().min(1),
});

export type Settings = z.output<typeof settingsSchema>;

/** The settings that Secret Manager holds. The others come from the project's dotenv file. */
export const SECRET_NAMES: (keyof Settings)[] = [
  'PLATFORM_API_SECRET',
  'PLATFORM_WEBHOOK_SECRET',
  'S3_SECRET_ACCESS_KEY',
];

/** Returns the parsed settings, or throws an error that names each missing or invalid one. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const result = schema.safeParse(environment, {
    error: issue => (issue.input === undefined ? 'Not set' : undefined),
  });
  if (!result.success) {
    throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  return parseEnvironment(settingsSchema, environment);
}
