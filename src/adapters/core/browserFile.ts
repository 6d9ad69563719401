import type { PickedFile } from '../../ports/files';

export function fromBrowserFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
  };
}
