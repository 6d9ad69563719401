import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files, PickedFile } from '../../ports/files';

const copiesFolder = (): Directory => new Directory(Paths.cache, 'files');

function copyNamed(name: string): File {
  const folder = copiesFolder();
  folder.create({ idempotent: true });
  return new File(folder, name);
}

function asPicked(file: File, name: string): PickedFile {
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
    // Android's picker would copy on the UI thread, which a large archive blocks for too long.
    const isCopied = Platform.OS === 'ios';
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: isCopied });
    const picked: PickedFile[] = [];
    for (const { uri, name } of assets ?? []) {
      const own = copyNamed(randomUUID());
      await (isCopied ? new File(uri).move(own) : new File(uri).copy(own));
      picked.push(asPicked(own, name));
    }
    return picked;
  },

  async share({ name, mimeType, write }) {
    const file = copyNamed(name);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
      await write((bytes) => handle.writeBytes(bytes));
    } finally {
      handle.close();
    }
    await shareAsync(file.uri, { mimeType });
  },

  discardCopies() {
    const folder = copiesFolder();
    if (folder.exists) folder.delete();
  },
};
