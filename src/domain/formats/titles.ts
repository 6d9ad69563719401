const MAX_TITLE_LENGTH = 120;

/** The name inside a file, or else the file's own, as one line that the rename form accepts. */
export function titleFrom(givenName: string | null | undefined, fileName: string): string {
  const stem = fileName.replace(/\.\w{1,4}(\.gz)?$/i, '');
  const title = (givenName?.trim() || stem || fileName).replace(/\s+/g, ' ').slice(0, MAX_TITLE_LENGTH);
  // The cut may fall inside an emoji.
  return title.replace(/[\ud800-\udbff]$/, '').trim();
}
