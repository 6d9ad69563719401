import { z } from 'zod';

const NEEDS_DATABASE =
  'Set DATABASE_URL to PostgreSQL’s address, such as postgres://user@localhost/cobblewatt';
const NEEDS_PORT = 'PORT must be a whole number from 0 to 65535';
const NEEDS_PROXY = 'TRUST_PROXY must list your proxies’ addresses or ranges, such as 127.0.0.1,10.0.0.0/8';

const environmentSchema = z.object({
  DATABASE_URL: z.string(NEEDS_DATABASE).regex(/^postgres(ql)?:\/\//, NEEDS_DATABASE),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(NEEDS_PORT).int(NEEDS_PORT).min(0, NEEDS_PORT).max(65_535, NEEDS_PORT).default(8787),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], NEEDS_PROXY)))
    .optional(),
});
export type Settings = z.infer<typeof environmentSchema>;

/** A variable that is empty counts as not set. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const trimmed = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = environmentSchema.safeParse(Object.fromEntries(trimmed));
  if (!result.success) throw new Error(result.error.issues[0].message);
  return result.data;
}
