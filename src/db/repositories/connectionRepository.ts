import type { Connection, ServiceId } from '../../domain/records/delivery';
import type { SqlValue } from '../../ports/sql';
import type { Reader, Transaction } from '../database';

type ConnectionRow = Pick<Connection, 'service' | 'tokenRef'> & { autoUpload: number; needsSignIn: number };

async function list(reader: Reader): Promise<Connection[]> {
  const rows = await reader.all<ConnectionRow>(
    'SELECT service, token_ref AS tokenRef, auto_upload AS autoUpload, needs_sign_in AS needsSignIn FROM connections',
  );
  return rows.map((row) => ({
    ...row,
    autoUpload: row.autoUpload === 1,
    needsSignIn: row.needsSignIn === 1,
  }));
}

async function change(tx: Transaction, statement: string, values: SqlValue[]): Promise<void> {
  await tx.run(statement, values);
  tx.changed('connections');
}

export const connectionRepository = {
  list,

  get: async (reader: Reader, id: ServiceId): Promise<Connection | undefined> =>
    (await list(reader)).find(({ service }) => service === id),

  /** Signing in again keeps the rider's choice of automatic upload. */
  signedIn: (tx: Transaction, { service, tokenRef, autoUpload }: Omit<Connection, 'needsSignIn'>) =>
    change(
      tx,
      `INSERT INTO connections (service, token_ref, auto_upload, needs_sign_in) VALUES (?, ?, ?, 0)
       ON CONFLICT (service) DO UPDATE SET token_ref = excluded.token_ref, needs_sign_in = 0`,
      [service, tokenRef, Number(autoUpload)],
    ),

  requireSignIn: (tx: Transaction, service: ServiceId) =>
    change(tx, 'UPDATE connections SET needs_sign_in = 1 WHERE service = ?', [service]),

  setAutoUpload: (tx: Transaction, service: ServiceId, isOn: boolean) =>
    change(tx, 'UPDATE connections SET auto_upload = ? WHERE service = ?', [Number(isOn), service]),

  remove: (tx: Transaction, service: ServiceId) =>
    change(tx, 'DELETE FROM connections WHERE service = ?', [service]),
};
