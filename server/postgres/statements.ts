/** $1 key, $2 window in seconds, $3 how much to add. */
const COUNT = `
  INSERT INTO meters AS meter VALUES ($1, greatest($3, 0), now() + make_interval(secs => $2))
  ON CONFLICT (key) DO UPDATE SET
    count = CASE WHEN meter.expires_at > now() THEN meter.count + $3 ELSE excluded.count END,
    expires_at = CASE WHEN meter.expires_at > now() THEN meter.expires_at ELSE excluded.expires_at END
  RETURNING count, date_part('epoch', expires_at - now()) AS "resetsInS"`;

/**
 * $1 to $3 as in COUNT, $4 highest count, $5 group, $6 most blobs, $7 most bytes, $8 blob, $9 tag, $10 body.
 *
 * The group's row stays locked until the commit, so numbers become visible in their order. With a
 * sequence, 2 could commit before 1, and a reader would pass over 1 for ever.
 */
const swap = (write: string): string => `
  WITH tally AS (${COUNT}),
  locked AS (
    SELECT counter + 1 AS seq FROM groups
    WHERE id = $5 AND NOT is_closed AND blobs <= $6 AND bytes <= $7 AND (SELECT count FROM tally) <= $4
    FOR NO KEY UPDATE
  ),
  written (seq, old_tag, added_blobs, added_bytes) AS (${write}),
  totalled AS (
    UPDATE groups
    SET counter = seq, digest = digest # old_tag # $9, blobs = blobs + added_blobs, bytes = bytes + added_bytes
    FROM written WHERE id = $5
  )
  SELECT count, "resetsInS", (SELECT seq FROM written) FROM tally`;

export const STATEMENTS = {
  count: COUNT,

  addBlob: swap(`
    INSERT INTO blobs SELECT $5, $8, seq, $9, $10 FROM locked ON CONFLICT (group_id, id) DO NOTHING
    RETURNING seq, 0::bigint, 1, octet_length(body)`),

  // $11 is the expected tag.
  replaceBlob: swap(`
    UPDATE blobs SET seq = locked.seq, tag = $9, body = $10
    FROM locked, blobs AS before
    WHERE (blobs.group_id, blobs.id, blobs.tag) = ($5, $8, $11) AND (before.group_id, before.id, before.tag) = ($5, $8, $11)
    RETURNING blobs.seq, before.tag, 0, octet_length(blobs.body) - octet_length(before.body)`),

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
  sweepMeters: 'DELETE FROM meters WHERE expires_at <= now()',
  ping: 'SELECT 1',
} as const;
