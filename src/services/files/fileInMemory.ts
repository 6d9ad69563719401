import { strToU8 } from 'fflate';
import type { PickedFile } from '../../ports/files';

/** Content that is already at hand, such as a download, in the shape that importers take. */
export function fileInMemory(name: string, content: Uint8Array | string): PickedFile {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return { name, sizeBytes: bytes.length, read: async (start, end) => bytes.subarray(start, end) };
}
