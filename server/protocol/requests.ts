import { hash } from 'node:crypto';
import { z } from 'zod';
import { PAIRING_CODE_DIGITS, tagSchema } from '../../src/contracts/sync';
import { Rejection } from './rejection';

export interface Caller {
  address: string;
  headers: { authorization?: string; 'if-match'?: string; 'if-none-match'?: string };
}

export interface PutRequest extends Caller {
  id: string;
  body: Buffer;
}

const CREDENTIALS = new RegExp(`^(?:Bearer ([0-9a-f]{64})|Pair (\\d{${PAIRING_CODE_DIGITS}}))$`, 'i');

export const blobIdSchema = z.hex().length(32).toLowerCase();
export const mailboxPositionSchema = z.enum(['1', '2', '3', '4']).transform(Number);
export const sinceSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .default('0')
  .transform(Number);
const quotedTagSchema = z
  .string()
  .regex(/^".*"$/)
  .transform((quoted) => quoted.slice(1, -1).toLowerCase())
  .pipe(tagSchema);

export function valid<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new Rejection('invalid');
  return result.data;
}

/** A group goes by its token's hash, so a copy of the database grants no access. */
export function identify({ headers }: Caller): { kind: 'group' | 'mailbox'; name: string } {
  const [, token, code] = CREDENTIALS.exec(headers.authorization ?? '') ?? [];
  if (token) return { kind: 'group', name: hash('sha256', Buffer.from(token, 'hex')) };
  if (code) return { kind: 'mailbox', name: code };
  throw new Rejection('unauthorized');
}

/** The tag that a write means to replace, or null if it means to create the blob. */
export function expectedTagOf({ headers }: Caller): string | null {
  const { 'if-match': ifMatch, 'if-none-match': ifNoneMatch } = headers;
  if (ifMatch === undefined && ifNoneMatch === undefined) throw new Rejection('condition_required');
  if (ifNoneMatch === undefined) return valid(quotedTagSchema, ifMatch);
  if (ifNoneMatch !== '*' || ifMatch !== undefined) throw new Rejection('invalid');
  return null;
}

export function requireBody({ body }: PutRequest, maxBytes: number): void {
  if (body.length === 0) throw new Rejection('invalid');
  if (body.length > maxBytes) throw new Rejection('too_large');
}

export const tagOf = (body: Buffer): string => hash('sha256', body).slice(0, 16);
