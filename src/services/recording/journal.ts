import type { Database } from '../../db/database';
import { liveRideRepository } from '../../db/repositories/liveRideRepository';
import { readCheckpoint, writeCheckpoint, type Checkpoint } from '../../domain/recorder/checkpoint';
import { createSampleBuilder, sampleAt, sliceSamples, type SampleBuilder } from '../../domain/samples';
import type { CancelTimer, Clock } from '../../ports/clock';

const RETRY_MS = 4000;

/** A ride in memory. The journal copies whatever this holds when the disk is free. */
export interface UnsavedRide extends Checkpoint {
  rows: SampleBuilder;
}

export interface Journal {
  /** Never rejects: what a write could not store goes with the next one. */
  write(): Promise<void>;
  isFailing(): boolean;
  /** Stops all writing, so that nothing brings back a journal that is being removed. */
  close(): void;
  reopen(): void;
}

export function createJournal(
  { db, clock }: { db: Database; clock: Clock },
  ride: UnsavedRide,
  onFailingChange: () => void,
): Journal {
  let writtenRows = ride.rows.samples().length;
  let isClosed = false;
  let isFailing = false;
  let isDue = false;
  let writing: Promise<void> | null = null;
  let cancelRetry: CancelTimer | undefined;

  const append = (): Promise<number> =>
    db.write(async (tx) => {
      if (isClosed) return writtenRows;
      const { recorder, kept } = ride;
      const samples = ride.rows.samples();
      const row = { id: recorder.setup.id, checkpoint: writeCheckpoint({ recorder, kept }) };
      await liveRideRepository.append(
        tx,
        row,
        writtenRows,
        sliceSamples(samples, writtenRows, samples.length),
      );
      return samples.length;
    });

  async function writeWhileDue(): Promise<void> {
    const wasFailing = isFailing;
    cancelRetry?.();
    while (isDue) {
      isDue = false;
      const rowCount = await append().catch(() => null);
      isFailing = rowCount === null;
      writtenRows = rowCount ?? writtenRows;
    }
    writing = null;
    if (isClosed) return;
    if (isFailing) cancelRetry = clock.after(RETRY_MS, () => void write());
    if (isFailing !== wasFailing) onFailingChange();
  }

  async function write(): Promise<void> {
    if (isClosed) return;
    isDue = true;
    await (writing ??= writeWhileDue());
  }

  return {
    write,
    isFailing: () => isFailing,
    close() {
      isClosed = true;
      cancelRetry?.();
    },
    reopen() {
      isClosed = false;
      void write();
    },
  };
}

/** A journal that cannot be read is reported and left as it is. */
export async function readJournal(
  db: Database,
  report: (error: unknown) => void,
): Promise<UnsavedRide | null> {
  for (const { id, checkpoint } of await liveRideRepository.list(db)) {
    try {
      const ride = { ...readCheckpoint(checkpoint), rows: createSampleBuilder() };
      for (const run of await liveRideRepository.sampleRuns(db, id)) {
        for (let index = 0; index < run.length; index++) ride.rows.push(sampleAt(run, index));
      }
      return ride;
    } catch (error) {
      report(error);
    }
  }
  return null;
}
