import { absorbVersion } from '../../db/absorbVersion';
import type { Database, Transaction } from '../../db/database';
import { deliveryRepository } from '../../db/repositories/deliveryRepository';
import { placeFor } from '../../db/placeFor';
import { ftpRepository, riderRepository } from '../../db/repositories/riderRepository';
import { expandPayload } from '../../domain/records/payload';
import { restamp } from '../../domain/records/versions';
import { Refusal } from '../../utils/refusal';
import type { PagedRecord, VerifiedBackup } from './readBackup';
import type { OnShare } from './writeBackup';

/** The new id of each record that had been deleted here, by its id in the backup. */
type Revived = Map<unknown, string>;

/** True if the record is new to this device. */
async function restoreRecord(
  tx: Transaction,
  { record, compressedPayload }: PagedRecord,
  revived: Revived,
): Promise<boolean> {
  // Services know a ride by its id, so sending it under a new one would make a second activity.
  if (record.type === deliveryRepository.type && revived.has(record.fields.rideId)) return false;
  const { id, isNew } = await placeFor(tx, record.type, record.id);
  if (id !== record.id && record.type === ftpRepository.type) {
    // It was replaced by a second value on its day, not lost.
    if ((await ftpRepository.log(tx)).some(({ date }) => date === record.fields.date)) return false;
  }
  if (id !== record.id) revived.set(record.id, id);
  const fields = Object.fromEntries(
    Object.entries(record.fields).map(([name, value]) => [name, revived.get(value) ?? value]),
  );
  // Its owner may be the phone that was lost.
  if (isNew && record.type === deliveryRepository.type && fields.status === 'pending')
    fields.ownerDeviceId = null;
  const relinked = Object.keys(fields).filter((name) => fields[name] !== record.fields[name]);
  // One tick past the backup's own stamp: enough to replace the dead link, and not a later choice.
  const stamps = restamp(record.stamps, relinked, [0, '']);
  // Onboarding answers all carry time 0: this device's stay, rather than whichever has the higher id.
  if (!isNew && record.type === riderRepository.type) stamps.created = [0, ''];
  const payload = isNew && compressedPayload ? expandPayload(compressedPayload) : undefined;
  const { merged } = await absorbVersion(tx, { ...record, id, fields, stamps }, payload);
  if (!merged) throw new Refusal('backup.damaged');
  return isNew;
}

/** Merges a backup into the database, a page to a transaction. Gives how many records of each type were new. */
export async function restoreRecords(
  db: Database,
  backup: VerifiedBackup,
  onShare: OnShare,
): Promise<VerifiedBackup['counts']> {
  const revived: Revived = new Map();
  const added: VerifiedBackup['counts'] = {};
  for (let page = 0; page < backup.pageCount; page++) {
    const records = await backup.readPage(page);
    await db.write(async (tx) => {
      for (const paged of records) {
        const { type } = paged.record;
        if (await restoreRecord(tx, paged, revived)) added[type] = (added[type] ?? 0) + 1;
      }
    });
    await onShare((page + 1) / backup.pageCount);
  }
  return added;
}
