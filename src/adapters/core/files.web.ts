import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '../../ports/files';
import { fromBrowserFile } from './browserFile';

const DOWNLOAD_START_MS = 60_000;

export const systemFiles: Files = {
  async pick({ multiple }) {
    // By default the picker reads each file whole, as base64, before its size can be checked.
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    return (assets ?? []).flatMap(({ file }) => (file ? [fromBrowserFile(file)] : []));
  },

  async share({ name, mimeType, write }) {
    // The browser may move blobs to disk, which it cannot do with arrays.
    const parts: Blob[] = [];
    await write((bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])));
    const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
};
