import { measureRide, METRICS_VERSION } from '../domain/metrics/rideMetrics';
import { isSameVersion, mergeVersions } from '../domain/records/merge';
import { rideSchema, type Ride } from '../domain/records/ride';
import type { RecordVersion } from '../domain/records/versions';
import type { Reader, Transaction } from './database';
import type { AnyRecordRepository } from './recordRepository';
import { RECORD_REPOSITORIES } from './repositories';
import { deletedRideRepository } from './repositories/deletedRideRepository';
import { rideRepository } from './repositories/rideRepository';
import { versionRepository } from './repositories/versionRepository';

export type Absorbed =
  /** `merged` is what this device holds now: a tombstone, if the record was deleted here before. */
  | { outcome: 'added' | 'updated' | 'deleted' | 'unchanged'; merged: RecordVersion }
  /** Nothing was written. */
  | { outcome: 'unknownType' | 'invalid' | 'needsPayload'; merged?: undefined };

/** The record with the fields that a newer release gave it: what sync and backups hand on. */
export async function readWholeVersion(
  reader: Reader,
  repository: AnyRecordRepository,
  id: string,
): Promise<RecordVersion | null> {
  const version = await repository.readVersion(reader, id);
  if (!version?.fields) return version;
  const unknown = await versionRepository.unknownFields(reader, repository.type, id);
  return { ...version, fields: { ...unknown, ...version.fields } };
}

/** Two devices may each have rescored a ride, and figures mixed field by field are true of neither. */
async function scoreBlend(tx: Transaction, ride: Ride): Promise<void> {
  if (ride.metricsVersion > METRICS_VERSION) return;
  await rideRepository.update(tx, ride.id, measureRide(await rideRepository.samples(tx, ride.id), ride));
}

/**
 * Validates a version from another device or a backup, merges it with this device's and stores the result.
 * `payload` is packed columns, and only a ride or route that is new here needs it.
 */
export async function absorbVersion(
  tx: Transaction,
  incoming: RecordVersion,
  payload?: Uint8Array,
  repositories: readonly AnyRecordRepository[] = RECORD_REPOSITORIES,
): Promise<Absorbed> {
  const { type, id } = incoming;
  const repository = repositories.find((candidate) => candidate.type === type);
  if (!repository) return { outcome: 'unknownType' };
  const local = await readWholeVersion(tx, repository, id);
  const merged = mergeVersions(local ?? incoming, incoming);
  if (local && isSameVersion(local, merged)) return { outcome: 'unchanged', merged };

  if (!merged.fields) {
    if (local?.fields && type === rideRepository.type) await deletedRideRepository.keep(tx, id, local.fields);
    await repository.writeVersion(tx, merged);
    return { outcome: local?.fields ? 'deleted' : 'unchanged', merged };
  }

  const known = repository.schema.safeParse({ ...merged.fields, id }).data;
  if (!known) return { outcome: 'invalid' };
  const needsPayload = !local && repository.payloadTable !== undefined;
  if (needsPayload && !payload) return { outcome: 'needsPayload' };
  // The schema supplies defaults, but it also strips what it does not know from nested values.
  const fields = { ...known, ...merged.fields };
  await repository.writeVersion(tx, { ...merged, fields }, needsPayload ? payload : undefined);
  const unknown = Object.entries(merged.fields).filter(([name]) => !Object.hasOwn(known, name));
  if (unknown.length > 0)
    await versionRepository.keepUnknownFields(tx, type, id, Object.fromEntries(unknown));
  const isBlend = local && !isSameVersion(merged, incoming);
  if (isBlend && type === rideRepository.type) await scoreBlend(tx, rideSchema.parse(known));
  return { outcome: local ? 'updated' : 'added', merged };
}
