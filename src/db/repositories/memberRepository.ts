import { memberSchema, type Member } from '../../domain/records/member';
import type { Reader, Transaction } from '../database';
import { createRecordRepository } from '../recordRepository';

const members = createRecordRepository<Member>({
  type: 'member',
  table: 'group_members',
  schema: memberSchema,
  columns: {
    deviceId: 'plain',
    kind: 'plain',
    name: 'plain',
    linkedOn: 'plain',
    seenOn: 'plain',
    hasLeft: 'flag',
  },
});

export const memberRepository = {
  ...members,
  present: (reader: Reader): Promise<Member[]> =>
    members.select(reader, 'WHERE NOT has_left ORDER BY linked_on, id'),

  /** Whether any other device has ever finished its first upload to this group. */
  hasOtherThan: async (reader: Reader, id: string): Promise<boolean> =>
    (await members.selectFields(reader, ['id'], 'WHERE id != ? LIMIT 1', [id])).length > 0,

  /** Leaves no tombstones: members belong to their group, and must not travel to the next one. */
  async forgetAll(tx: Transaction): Promise<void> {
    await tx.run('DELETE FROM group_members');
    await tx.run('DELETE FROM record_versions WHERE type = ?', [members.type]);
    tx.changed(members.table);
  },
};
