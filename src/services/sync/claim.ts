import { readWholeVersion } from '../../db/absorbVersion';
import type { Database } from '../../db/database';
import { deliveryRepository } from '../../db/repositories/deliveryRepository';
import { syncBlobRepository } from '../../db/repositories/syncBlobRepository';
import { restamp, type RecordVersion, type Stamp } from '../../domain/records/versions';
import { HEADER } from '../../domain/sync/parts';
import { blobIdOf, sealPart } from './blobs';
import type { Link } from './link';
import { pull } from './pull';

const MAX_ATTEMPTS = 3;

/** `later`: the server could not decide now. Nothing may be delivered, and asking again is safe. */
export type ClaimOutcome = 'won' | 'lost' | 'later';

export interface Claim {
  deliveryId: string;
  deviceId: string;
  /** Takes it from the device that owns it. */
  takeOver: boolean;
}

/** Null while the delivery is there for the taking. */
function settledOutcome(version: RecordVersion | null, { deviceId, takeOver }: Claim): ClaimOutcome | null {
  if (!version?.fields || version.fields.status === 'done') return 'lost';
  if (version.fields.ownerDeviceId === deviceId) return 'won';
  return version.fields.ownerDeviceId === null || takeOver ? null : 'lost';
}

/** With no other device, nobody else can be asking. */
export function claimAlone(db: Database, claim: Claim): Promise<ClaimOutcome> {
  return db.write(async (tx) => {
    const outcome = settledOutcome(await deliveryRepository.readVersion(tx, claim.deliveryId), claim);
    if (!outcome) await deliveryRepository.update(tx, claim.deliveryId, { ownerDeviceId: claim.deviceId });
    return outcome ?? 'won';
  });
}

/** The server lets one conditional PUT through. This device owns the delivery only once the feed says so. */
export async function claimInGroup(link: Link, claim: Claim, stamp: Stamp): Promise<ClaimOutcome> {
  const { db, keys, api, random } = link;
  for (let attempt = 0; ; attempt++) {
    if (!(await pull(link))) return 'later';
    const seen = await db.read((reader) => readWholeVersion(reader, deliveryRepository, claim.deliveryId));
    const outcome = settledOutcome(seen, claim);
    if (outcome || !seen) return outcome ?? 'lost';
    const id = blobIdOf(keys, seen, HEADER);
    const known = (await syncBlobRepository.find(db, [id])).get(id);
    if (attempt === MAX_ATTEMPTS || known?.state === 'newer') return 'later';
    const version = {
      ...seen,
      fields: { ...seen.fields, ownerDeviceId: claim.deviceId },
      stamps: restamp(seen.stamps, ['ownerDeviceId'], stamp),
    };
    await api.put(
      id,
      sealPart(keys, { type: seen.type, id: seen.id, part: HEADER, chunkCount: 0, version }, random),
      known?.tag,
    );
  }
}
