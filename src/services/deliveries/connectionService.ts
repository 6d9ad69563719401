import type { Database } from '../../db/database';
import { connectionRepository } from '../../db/repositories/connectionRepository';
import { SERVICE_IDS, type Connection, type ServiceId } from '../../domain/records/delivery';
import {
  hasProblem,
  ServiceFailure,
  type OutsideServices,
  type SignInService,
  type Tokens,
} from '../../ports/services';
import type { KeyValueStore } from '../../ports/system';
import { Refusal } from '../../utils/refusal';
import { createSerialQueue } from '../../utils/serialQueue';
import { settleOwn } from './settle';
import { createTokenVault, tokenRefOf } from './tokenVault';

export interface ConnectionService {
  list(): Promise<Connection[]>;
  /** False if the rider backs out. */
  connect(id: ServiceId): Promise<boolean>;
  /** Erases the tokens, and turns off the uploads that this device had yet to send there. */
  disconnect(id: ServiceId): Promise<void>;
  setAutoUpload(id: ServiceId, isOn: boolean): Promise<void>;
  /** On a 401 it refreshes once and repeats the call. After that the connection needs a sign-in. */
  withToken<Result>(id: ServiceId, call: (token: string) => Promise<Result>): Promise<Result>;
  eraseTokens(): Promise<void>;
}

interface Needs {
  db: Database;
  deviceId: string;
  secrets: KeyValueStore;
  services: OutsideServices;
}

export function createConnectionService({ db, deviceId, secrets, services }: Needs): ConnectionService {
  const vault = createTokenVault(secrets);
  // One change to a service's tokens at a time: a second refresh would spend a token that the first voided.
  const inTurn = Object.fromEntries(SERVICE_IDS.map((id) => [id, createSerialQueue()]));

  function serviceOf(id: ServiceId): SignInService {
    const service = services[id];
    if (!service) throw new Refusal('connections.absent');
    return service;
  }

  const signedOut = (id: ServiceId): Error => new ServiceFailure('unauthorized', serviceOf(id).name);

  async function tokensOf(id: ServiceId): Promise<Tokens & { ref: string }> {
    const connection = await connectionRepository.get(db, id);
    const tokens = connection && !connection.needsSignIn && (await vault.read(connection.tokenRef));
    if (!tokens) throw signedOut(id);
    return { ...tokens, ref: connection.tokenRef };
  }

  const replace = (id: ServiceId, refusedToken: string): Promise<string> =>
    inTurn[id](async () => {
      const { ref, access, refresh } = await tokensOf(id);
      if (access !== refusedToken) return access;
      if (!refresh) throw signedOut(id);
      const fresh = await serviceOf(id).refresh(refresh);
      await vault.keep(ref, { access: fresh.access, refresh: fresh.refresh ?? refresh });
      return fresh.access;
    });

  return {
    list: () => connectionRepository.list(db),
    setAutoUpload: (id, isOn) => db.write((tx) => connectionRepository.setAutoUpload(tx, id, isOn)),

    async connect(id) {
      const tokens = await serviceOf(id).signIn();
      if (!tokens) return false;
      // A rider connects a route service to fetch routes, and would not expect rides to go the other way.
      const connection = { service: id, tokenRef: tokenRefOf(id), autoUpload: id !== 'route_service' };
      await inTurn[id](async () => {
        await vault.keep(connection.tokenRef, tokens);
        await db
          .write((tx) => connectionRepository.signedIn(tx, connection))
          .catch(async (error: unknown) => {
            // With no connection, nothing would ever erase them.
            await vault.erase(connection.tokenRef);
            throw error;
          });
      });
      return true;
    },

    disconnect: (id) =>
      inTurn[id](async () => {
        await vault.erase(tokenRefOf(id));
        await db.write(async (tx) => {
          await connectionRepository.remove(tx, id);
          await settleOwn(tx, id, deviceId, { status: 'off' });
        });
      }),

    async withToken(id, call) {
      try {
        const { access } = await tokensOf(id);
        return await call(access).catch(async (error: unknown) => {
          if (!hasProblem(error, 'unauthorized')) throw error;
          return call(await replace(id, access));
        });
      } catch (error) {
        if (hasProblem(error, 'unauthorized'))
          await db.write((tx) => connectionRepository.requireSignIn(tx, id));
        throw error;
      }
    },

    async eraseTokens() {
      for (const id of SERVICE_IDS) await inTurn[id](() => vault.erase(tokenRefOf(id)));
    },
  };
}
