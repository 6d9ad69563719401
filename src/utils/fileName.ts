// Short enough that four-byte characters still fit in 255 bytes.
const MAX_STEM_CHARACTERS = 60;

/** A file name from a rider's own title, with nothing in it that a file system reads as a path. */
export function fileNameFor(title: string, extension: string): string {
  const plain = title.replace(/[^\p{L}\p{M}\p{N}_()-]+/gu, ' ').trim();
  const stem = [...plain].slice(0, MAX_STEM_CHARACTERS).join('').trim();
  return `${stem || 'cobblewatt'}.${extension}`;
}
