import type { FtpEntry } from '../records/rider';

/**
 * - `awaitingJoiner`: this device made the group, and sends nothing until the other has confirmed.
 * - `firstSync`: this device holds only part of the group's records.
 * - `closed`: the group's key was replaced, or this device has lost it.
 */
export type LinkStage = 'awaitingJoiner' | 'firstSync' | 'linked' | 'closed';

export interface Membership {
  /** Finds the group key in secure storage. */
  keyName: string;
  memberId: string;
  stage: LinkStage;
  joinedAt: number;
  /** How many records the group held at pairing: the measure of a first sync. */
  expectedRecords: number;
}

/** What onboarding asks for, and so what two devices may have been told differently. */
export interface Profile {
  weightKg: number;
  maxHr: number;
  ftpW: number | null;
}

export interface SyncState {
  membership: Membership;
  feed: { cursor: number; digest: string };
  syncedAt: number;
  /** Key names of groups to close once everything is in the current one. */
  closing: string[];
  /** A joiner's profile and the group's, from pairing until they are found equal or the rider chooses. */
  profiles: {
    own: Profile;
    otherRider?: Omit<Profile, 'ftpW'>;
    otherFtp?: FtpEntry;
    isAsking?: boolean;
  };
}
