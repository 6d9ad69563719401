import type { Reader } from '../database';
import type { AnyRecordRepository } from '../recordRepository';
import { RECORD_REPOSITORIES } from '.';
import { riderRepository } from './riderRepository';

export interface RecordAddress {
  repository: AnyRecordRepository;
  id: string;
}

/**
 * Every record, each after those that it refers to. The rider comes last: restoring that record ends
 * onboarding, which must not happen while rides are still arriving.
 */
export async function listRecordsToBackUp(reader: Reader): Promise<RecordAddress[]> {
  const addresses: RecordAddress[] = [];
  for (const repository of [
    ...RECORD_REPOSITORIES.filter(({ type }) => type !== riderRepository.type),
    riderRepository,
  ]) {
    const rows = await reader.all<{ id: string }>(`SELECT id FROM ${repository.table} ORDER BY rowid`);
    for (const { id } of rows) addresses.push({ repository, id });
  }
  return addresses;
}
