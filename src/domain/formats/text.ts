import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

/** In the encoding that a byte-order mark or an XML declaration names, else UTF-8. */
export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' })).decode(bytes);
}

/** A number in a file, with a decimal point or comma. NaN where there is none. */
export function decimalIn(text: string | null | undefined): number {
  if (!text) return NaN;
  const value = Number(text);
  if (value) return value;
  return text.trim() === '' ? NaN : Number(text.replace(',', '.'));
}
