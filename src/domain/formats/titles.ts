const MAX_TITLE_LENGTH = 120;

const stemOf = (fileName: string): string => fileName.replace(/\.\w{1,4}(\.gz)?$/i, '');

/** The name inside a file, or else the file's own, as one line that the rename form accepts. */
export function titleFrom(givenName: string | null | undefined, fileName: string): string {
  const title = (givenName?.trim() || stemOf(fileName) || fileName)
    .replace(/\s+/g, ' ')
    .slice(0, MAX_TITLE_LENGTH);
  // The cut may fall inside an emoji.
  return title.replace(/[\ud800-\udbff]$/, '').trim();
}

/** "Hill repeats" from `2024-05-31_Hill_repeats.fit`. Empty for the serial numbers that devices use as names. */
export function wordsInFileName(fileName: string): string {
  const words = stemOf(fileName)
    .replace(/^\d{4}-\d\d-\d\d[ _]/, '')
    .replaceAll('_', ' ')
    .trim();
  return /\d\S*\d\S*\d\S*\d|^\S*\d\S*$/.test(words.slice(0, MAX_TITLE_LENGTH)) ? '' : words;
}
