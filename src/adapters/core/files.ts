import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files, PickedFile } from '../../ports/files';

function pickedFileAt(uri: string, name: string): PickedFile {
  const file = new File(uri);
  const sizeBytes = file.size;
  return {
    name,
    sizeBytes,
    async read(start = 0, end = sizeBytes) {
      if (start === 0 && end >= sizeBytes) return file.bytes();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(Math.max(0, Math.min(end, sizeBytes) - start));
      } finally {
        handle.close();
      }
    },
  };
}

export const systemFiles: Files = {
  async pick({ multiple }) {
    // No type filter: phones know no MIME type for GPX, FIT or ZWO, and would grey those files out.
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name }) => pickedFileAt(uri, name));
  },

  async share({ name, mimeType, write }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
      await write((bytes) => handle.writeBytes(bytes));
    } finally {
      handle.close();
    }
    await shareAsync(file.uri, { mimeType });
  },
};
