/**
 * $1 to $7 are arrays with an entry for each write, no two of them to one group. $8 is their bodies, joined.
 *
 * A group's row stays locked until the commit, so its numbers become visible in their order. With a
 * sequence, 2 could commit before 1, and a reader would pass over 1 for ever. Locking in order of id
 * rules out deadlocks.
 */
const swap = (write: string): string => `
  WITH wanted AS (
    SELECT *, (sum(size) OVER (ORDER BY place))::int - size AS skip
    FROM unnest($1::bytea[], $2::int[], $3::int[], $4::bigint[], $5::bytea[], $6::bigint[], $7::int[])
      WITH ORDINALITY AS entry (group_id, max_requests, max_blobs, max_bytes, id, tag, size, place)
    ORDER BY group_id
  ),
  locked AS (
    SELECT wanted.*, seq, substring($8::bytea, skip + 1, size) AS body FROM wanted, LATERAL (
      SELECT counter + 1 AS seq FROM groups
      WHERE groups.id = group_id AND NOT is_closed
        AND requests <= max_requests AND blobs <= max_blobs AND bytes <= max_bytes
      FOR NO KEY UPDATE
    ) AS open_group
  ),
  written (group_id, seq, tag_change, added_blobs, added_bytes) AS (${write})
  UPDATE groups SET
    counter = seq, digest = digest # tag_change, requests = requests + 1,
    blobs = blobs + added_blobs, bytes = bytes + added_bytes
  FROM written WHERE id = group_id AND id = ANY ($1) RETURNING id, seq`;

/** Adds to a count while its window lasts, or starts a new window of $2 seconds. */
const addWithinWindow = (table: string, count: string, by: string): string => `
  ${count} = greatest(0, ${by} + CASE WHEN ${table}.resets_at > now() THEN ${table}.${count} ELSE 0 END),
  resets_at = CASE WHEN ${table}.resets_at > now() THEN ${table}.resets_at ELSE now() + make_interval(secs => $2) END`;
const RESETS_IN = `date_part('epoch', resets_at - now()) AS "resetsInS"`;

export const STATEMENTS = {
  count: `
    INSERT INTO meters VALUES ($1, greatest($3, 0), now() + make_interval(secs => $2))
    ON CONFLICT (key) DO UPDATE SET ${addWithinWindow('meters', 'count', '$3')}
    RETURNING count, ${RESETS_IN}`,

  // This one commit waits for no disk, since a crash would only forgive a request.
  countRequest: `
    UPDATE groups SET ${addWithinWindow('groups', 'requests', '1')} WHERE id = $1
    RETURNING requests AS count, ${RESETS_IN}, set_config('synchronous_commit', 'off', true)`,

  addBlobs: swap(`
    INSERT INTO blobs SELECT group_id, id, seq, tag, body FROM locked ON CONFLICT (group_id, id) DO NOTHING
    RETURNING group_id, seq, tag, 1, octet_length(body)`),

  // $9 is the expected tag.
  replaceBlob: swap(`
    UPDATE blobs SET seq = locked.seq, tag = locked.tag, body = locked.body
    FROM locked JOIN blobs AS before USING (group_id, id)
    WHERE (blobs.group_id, blobs.id, blobs.tag, before.tag) = (locked.group_id, locked.id, $9, $9)
    RETURNING blobs.group_id, blobs.seq, blobs.tag # before.tag, 0, size - octet_length(before.body)`),

  inspect: `
    SELECT is_closed, groups.blobs, bytes, seq, tag, octet_length(body) AS size
    FROM groups LEFT JOIN blobs ON group_id = groups.id AND blobs.id = $2 WHERE groups.id = $1`,

  // One statement, so that the page, the counter and the digest are of one moment.
  readPage: `
    SELECT is_closed, counter, digest, page.id, seq, tag, body
    FROM groups LEFT JOIN (
      SELECT id, seq, tag, body, sum(octet_length(body)) OVER (ORDER BY seq) AS bytes_so_far
      FROM blobs WHERE group_id = $1 AND seq > $2 ORDER BY seq LIMIT $3
    ) AS page ON bytes_so_far <= $4
    WHERE groups.id = $1 ORDER BY seq`,

  createGroup: 'INSERT INTO groups (id) VALUES ($1) ON CONFLICT DO NOTHING',
  markClosed: 'UPDATE groups SET is_closed = true, digest = 0, blobs = 0, bytes = 0 WHERE id = $1',
  eraseBlobs: 'DELETE FROM blobs WHERE group_id = $1',

  openMailbox: `
    INSERT INTO mailboxes AS mailbox VALUES ($1, ARRAY[$2::bytea], now() + make_interval(secs => $3))
    ON CONFLICT (code) DO UPDATE SET bodies = excluded.bodies, expires_at = excluded.expires_at
    WHERE mailbox.expires_at <= now() RETURNING true`,
  appendToMailbox: `
    UPDATE mailboxes SET bodies = array_append(bodies, $3)
    WHERE code = $1 AND cardinality(bodies) = $2 - 1 AND expires_at > now() RETURNING true`,
  readMailbox: 'SELECT bodies FROM mailboxes WHERE code = $1 AND expires_at > now()',

  addressKey: 'SELECT key FROM address_key',
  sweepMailboxes: 'DELETE FROM mailboxes WHERE expires_at <= now()',
  sweepMeters: 'DELETE FROM meters WHERE resets_at <= now()',
  ping: 'SELECT 1',
} as const;
