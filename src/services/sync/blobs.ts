import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, createView } from '@noble/hashes/utils.js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { compressPayload, expandPayload } from '../../domain/records/payload';
import { recordVersionSchema, type RecordVersion } from '../../domain/records/versions';
import type { RecordKey } from '../../domain/sync/parts';
import type { Random } from '../../ports/system';
import { decrypt, encrypt, SEAL_TAG_BYTES, type GroupKeys } from './keys';

/**
 * A blob is a format byte, a nonce and ciphertext. The plaintext is two little-endian u32 lengths, the label
 * as JSON, the content, and zeros. The content is a record version as deflated JSON, or a compressed chunk.
 */
const FORMAT = 1;
const LENGTHS_BYTES = 8;
const PAD_TO_BYTES = 256;
const ID_BYTES = 16;

/** Noise can grow by half as varints, and even then a chunk stays under 256 KiB. */
export const CHUNK_COLUMN_BYTES = 168 * 1024;

const labelSchema = z.object({
  type: z.string(),
  id: z.string(),
  part: z.int().min(0),
  chunkCount: z.int().min(0),
  isChunk: z.boolean(),
});

/** A header or a tombstone has `version`; any other part has `chunk`, as packed columns. */
export interface Part extends RecordKey {
  part: number;
  chunkCount: number;
  version?: RecordVersion;
  chunk?: Uint8Array;
}

export const blobIdOf = ({ idKey }: GroupKeys, { type, id }: RecordKey, part: number): string =>
  bytesToHex(hmac(sha256, idKey, strToU8(JSON.stringify([type, id, part]))).subarray(0, ID_BYTES));

// Binding the id means that the server cannot pass one blob off as another.
const associatedData = (blobId: string): Uint8Array => strToU8(`${FORMAT} ${blobId}`);

export function sealPart(
  keys: GroupKeys,
  { type, id, part, chunkCount, version, chunk }: Part,
  random: Random,
): Uint8Array {
  const label = strToU8(JSON.stringify({ type, id, part, chunkCount, isChunk: chunk !== undefined }));
  const content = chunk
    ? compressPayload(chunk)
    : deflateSync(strToU8(JSON.stringify({ fields: version?.fields, stamps: version?.stamps })));
  const sealedBytes = LENGTHS_BYTES + label.length + content.length + SEAL_TAG_BYTES;
  const plain = new Uint8Array(Math.ceil(sealedBytes / PAD_TO_BYTES) * PAD_TO_BYTES - SEAL_TAG_BYTES);
  createView(plain).setUint32(0, label.length, true);
  createView(plain).setUint32(4, content.length, true);
  plain.set(label, LENGTHS_BYTES);
  plain.set(content, LENGTHS_BYTES + label.length);
  const associated = associatedData(blobIdOf(keys, { type, id }, part));
  return concatBytes(Uint8Array.of(FORMAT), encrypt(keys.sealKey, plain, random, associated));
}

function readPlaintext(plain: Uint8Array): Part {
  const contentStart = LENGTHS_BYTES + createView(plain).getUint32(0, true);
  const content = plain.subarray(contentStart, contentStart + createView(plain).getUint32(4, true));
  const { isChunk, ...label } = labelSchema.parse(
    JSON.parse(strFromU8(plain.subarray(LENGTHS_BYTES, contentStart))),
  );
  if (isChunk) return { ...label, chunk: expandPayload(content) };
  const { type, id } = label;
  return {
    ...label,
    version: recordVersionSchema.parse({ ...JSON.parse(strFromU8(inflateSync(content))), type, id }),
  };
}

export function openBlob(keys: GroupKeys, blobId: string, body: Uint8Array): Part | 'newer' | 'unreadable' {
  if (body[0] > FORMAT) return 'newer';
  const plain = body[0] === FORMAT && decrypt(keys.sealKey, body.subarray(1), associatedData(blobId));
  if (!plain) return 'unreadable';
  try {
    return readPlaintext(plain);
  } catch {
    // One of the rider's own devices sealed it, so what cannot be read comes from a later release.
    return 'newer';
  }
}
