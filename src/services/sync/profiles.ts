import type { Reader, Transaction } from '../../db/database';
import { ftpRepository, riderRepository } from '../../db/repositories/riderRepository';
import { syncStateRepository } from '../../db/repositories/syncStateRepository';
import { ftpEntrySchema, RIDER_ID, riderSchema, type FtpEntry } from '../../domain/records/rider';
import type { RecordVersion } from '../../domain/records/versions';
import type { Profile, SyncState } from '../../domain/sync/state';

const PROFILE_TYPES = [riderRepository.type, ftpRepository.type];
// The same weight, typed in pounds on one device and in kilograms on the other.
const SAME_WEIGHT_KG = 0.25;

export interface ProfileQuestion {
  own: Profile;
  other: Profile;
}

const isLater = (entry: FtpEntry, than?: FtpEntry): boolean =>
  !than || entry.date > than.date || (entry.date === than.date && entry.createdAt >= than.createdAt);

function questionOf({ own, otherRider, otherFtp }: SyncState['profiles']): ProfileQuestion | null {
  if (!otherRider) return null;
  // An FTP that only one side knows is kept either way.
  const other = { ...otherRider, ftpW: otherFtp?.ftpW ?? own.ftpW };
  return { own: { ...own, ftpW: own.ftpW ?? other.ftpW }, other };
}

/** On joining: keeps this device's answers, since merging is about to mix them with the group's. */
export async function noteOwnProfile(tx: Transaction): Promise<void> {
  const rider = await riderRepository.get(tx, RIDER_ID);
  if (!rider) return;
  const ftpW = (await ftpRepository.log(tx)).at(-1)?.ftpW ?? null;
  await syncStateRepository.set(tx, 'profiles', {
    own: { weightKg: rider.weightKg, maxHr: rider.maxHr, ftpW },
  });
}

export async function noteGroupProfile(tx: Transaction, { type, id, fields }: RecordVersion): Promise<void> {
  const profiles = PROFILE_TYPES.includes(type) && (await syncStateRepository.get(tx, 'profiles'));
  if (!profiles) return;
  const rider = riderSchema.safeParse({ ...fields, id }).data;
  const entry = ftpEntrySchema.safeParse({ ...fields, id }).data;
  if (rider) profiles.otherRider = { weightKg: rider.weightKg, maxHr: rider.maxHr };
  if (entry && isLater(entry, profiles.otherFtp)) profiles.otherFtp = entry;
  await syncStateRepository.set(tx, 'profiles', profiles);
}

/** After a pull. Gives true when it first finds that the rider must choose. */
export async function compareProfiles(tx: Transaction): Promise<boolean> {
  const profiles = await syncStateRepository.get(tx, 'profiles');
  const question = profiles && questionOf(profiles);
  if (!question || profiles.isAsking) return false;
  const { own, other } = question;
  const differ =
    Math.abs(own.weightKg - other.weightKg) > SAME_WEIGHT_KG ||
    own.maxHr !== other.maxHr ||
    own.ftpW !== other.ftpW;
  await syncStateRepository.set(tx, 'profiles', differ ? { ...profiles, isAsking: true } : null);
  return differ;
}

/** A joiner's profile stays off the other devices until it is known to be the one to keep. */
export async function withheldTypes(reader: Reader): Promise<readonly string[]> {
  return (await syncStateRepository.get(reader, 'profiles')) ? PROFILE_TYPES : [];
}

export async function readProfileQuestion(reader: Reader): Promise<ProfileQuestion | null> {
  const profiles = await syncStateRepository.get(reader, 'profiles');
  return profiles?.isAsking ? questionOf(profiles) : null;
}
