import type { Database } from '../../db/database';
import { trafficRepository } from '../../db/repositories/trafficRepository';
import type { CancelTimer, Clock } from '../../ports/clock';
import type { Files } from '../../ports/files';
import { fileNameFor } from '../../utils/fileName';
import type { LocalDate } from '../../utils/localDate';
import { Refusal } from '../../utils/refusal';

const CHUNK_LINES = 100;
const CHUNK_MS = 10_000;
const HEADING = '# Cobblewatt Bluetooth log, format 1. Times are UTC. ">" was sent, "<" was received.\n';

export interface TrafficLog {
  note(line: string): void;
  /** Ride data is logged only during a ride, so that a screen left open cannot crowd the ride out. */
  isRiding(): boolean;
  /** Starts a ride's log in place of the last one's. The result ends it. */
  beginRide(): () => void;
  share(): Promise<void>;
  flush(): Promise<void>;
}

interface Dependencies {
  db: Database;
  clock: Clock;
  files: Files | undefined;
  today(): LocalDate;
}

export function createTrafficLog({ db, clock, files, today }: Dependencies): TrafficLog {
  const unsaved: string[] = [];
  let cancelFlush: CancelTimer | null = null;
  let rides = 0;

  async function flush(endsRide = false): Promise<void> {
    cancelFlush?.();
    cancelFlush = null;
    if (unsaved.length === 0) return;
    const lines = unsaved.splice(0).join('');
    // The recorder tells the rider of a full disk. The log only owns up to its gap.
    await db
      .write((tx) => trafficRepository.append(tx, lines, endsRide))
      .catch(() => unsaved.unshift('# Some lines could not be stored.\n'));
  }

  function note(line: string): void {
    unsaved.push(`${new Date(clock.now()).toISOString()} ${line}\n`);
    if (unsaved.length >= CHUNK_LINES) void flush();
    else cancelFlush ??= clock.after(CHUNK_MS, () => void flush());
  }

  return {
    note,
    flush: () => flush(),
    isRiding: () => rides > 0,

    beginRide() {
      if (rides++ === 0) {
        db.write(trafficRepository.dropEndedRides).catch(() => note('the ride before could not be cleared'));
        note('ride started');
      }
      return () => {
        if (--rides > 0) return;
        note('ride ended');
        void flush(true);
      };
    },

    async share() {
      await flush();
      let page = await trafficRepository.pageAfter(db, 0);
      if (page.length === 0) throw new Refusal('bluetooth.log.empty');
      await files?.share({
        name: fileNameFor(`cobblewatt-bluetooth-${today()}`, 'txt'),
        mimeType: 'text/plain',
        async write(append) {
          const encoder = new TextEncoder();
          append(encoder.encode(HEADING));
          while (page.length > 0) {
            append(encoder.encode(page.map(({ lines }) => lines).join('')));
            page = await trafficRepository.pageAfter(db, page[page.length - 1].position);
          }
        },
      });
    },
  };
}
