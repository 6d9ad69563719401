import { strToU8 } from 'fflate';
import type { Clock } from '../../ports/clock';
import type { OutgoingFile } from '../../ports/files';
import { fileNameFor } from '../../utils/fileName';

const CHARACTERS_PER_WRITE = 250_000;

/** Writes a document as its pieces come, letting the screen paint between them. */
export function gpxFile(title: string, pieces: Iterable<string>, clock: Clock): OutgoingFile {
  return {
    name: fileNameFor(title, 'gpx'),
    mimeType: 'application/gpx+xml',
    async write(append) {
      let pending = '';
      for (const piece of pieces) {
        pending += piece;
        if (pending.length < CHARACTERS_PER_WRITE) continue;
        append(strToU8(pending));
        pending = '';
        await clock.breathe();
      }
      append(strToU8(pending));
    },
  };
}
