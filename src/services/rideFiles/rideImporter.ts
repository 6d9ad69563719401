import { rideFrom } from '../../domain/activity/importedRide';
import { readRideFile } from '../../domain/formats/rideFile';
import type { PickedFile } from '../../ports/files';
import { sum } from '../../utils/numbers';
import { Refusal } from '../../utils/refusal';
import { runInSlices } from '../../utils/sliced';
import { visitRideFiles, type FileVisitor } from './foundFiles';
import { EMPTY_REPORT, withFile, withSkipped, type ImportReport } from './importReport';
import { storeImported, type StoringNeeds } from './storeImported';

export interface RideImportState {
  /** `storageFull` ends an import, since no later ride could be saved either. */
  phase: 'idle' | 'running' | 'finished' | 'cancelled' | 'storageFull';
  share: number;
  fileName: string;
  report: ImportReport;
}

export const IDLE_IMPORT: RideImportState = { phase: 'idle', share: 0, fileName: '', report: EMPTY_REPORT };

export interface RideImporter {
  /** Resolves when the import ends, and never rejects. Files handed in during an import join it. */
  start(files: readonly PickedFile[]): Promise<void>;
  /** The rides added so far stay. */
  cancel(): void;
}

interface Needs extends StoringNeeds {
  publish(state: Partial<RideImportState>): void;
}

interface Run {
  files: PickedFile[];
  endedAs: 'cancelled' | 'storageFull' | null;
}

async function importAll(needs: Needs, run: Run): Promise<void> {
  const { clock, publish } = needs;
  let report = EMPTY_REPORT;
  let doneBytes = 0;
  const note = (changes: Partial<ImportReport>): void =>
    publish({ report: (report = { ...report, ...changes }) });

  async function breathe(): Promise<void> {
    await clock.breathe();
    if (run.endedAs) throw new Error('The import has ended');
  }

  function visitorFor({ sizeBytes }: PickedFile): FileVisitor {
    const totalBytes = Math.max(1, sum(run.files.map((file) => file.sizeBytes)));
    const show = (fileName: string, share: number): void =>
      publish({ fileName, share: (doneBytes + share * sizeBytes) / totalBytes });

    async function skipOnFailure(name: string, work: () => Promise<void>): Promise<void> {
      try {
        await work();
      } catch (error) {
        if (error instanceof Refusal && error.key === 'errors.writeFailed') run.endedAs ??= 'storageFull';
        if (!run.endedAs) note({ skipped: withSkipped(report.skipped, name, error) });
      }
    }

    return {
      passOver: (count) => note({ otherFileCount: report.otherFileCount + count }),
      async attempt(name, [from], work) {
        if (run.endedAs) return;
        show(name, from);
        await skipOnFailure(name, work);
      },
      async take(name, [from, to], bytes) {
        const activities = await runInSlices(readRideFile(bytes), (share) => {
          show(name, from + share * (to - from));
          return breathe();
        });
        for (const activity of activities) {
          await breathe();
          await skipOnFailure(name, async () => {
            const outcome = await storeImported(needs, rideFrom(activity), name);
            note({ [outcome]: withFile(report[outcome], name) });
            if (activity.isUnfinished && outcome !== 'alreadyThere')
              note({ unfinished: withFile(report.unfinished, name) });
          });
        }
      },
    };
  }

  for (const file of run.files) {
    // Reading through a large ZIP inside a ZIP is long work too.
    const read: PickedFile['read'] = (start, end) => breathe().then(() => file.read(start, end));
    await visitRideFiles({ ...file, read }, visitorFor(file));
    doneBytes += file.sizeBytes;
  }
}

export function createRideImporter(needs: Needs): RideImporter {
  let current: { run: Run; done: Promise<void> } | null = null;
  const importer: RideImporter = {
    async start(files) {
      if (files.length === 0) return;
      if (current?.run.endedAs) return current.done.then(() => importer.start(files));
      if (current) current.run.files.push(...files);
      else {
        const run: Run = { files: [...files], endedAs: null };
        needs.publish({ ...IDLE_IMPORT, phase: 'running' });
        // A phone that locks would suspend the import.
        const letSleep = needs.device.keepAwake();
        const done = importAll(needs, run).finally(() => {
          current = null;
          letSleep();
          needs.publish({ phase: run.endedAs ?? 'finished' });
        });
        current = { run, done };
      }
      return current.done;
    },
    cancel() {
      if (current) current.run.endedAs ??= 'cancelled';
    },
  };
  return importer;
}
