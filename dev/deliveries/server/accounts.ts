import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { AccountView, StoredActivity } from '../services';

export interface Account extends AccountView {
  uploads: Map<string, StoredActivity>;
}

export interface Session {
  account: Account;
  isExpired: boolean;
}

export interface TokenAnswer {
  token_type: 'Bearer';
  access_token: string;
  refresh_token: string;
}

/** One service's riders, in memory. */
export interface Accounts {
  named(username: string): Account;
  issueTokens(account: Account): TokenAnswer;
  sessionOf(request: FastifyRequest): Session | undefined;
  refreshTokens: Map<string, Account>;
}

export function createAccounts(): Accounts {
  const accounts = new Map<string, Account>();
  const sessions = new Map<string, Session>();
  const refreshTokens = new Map<string, Account>();
  return {
    refreshTokens,
    sessionOf: ({ headers }) => sessions.get(headers.authorization ?? ''),

    named(username) {
      const account = accounts.get(username) ?? {
        fault: 'none',
        delayMs: 0,
        activities: [],
        received: [],
        uploads: new Map(),
      };
      accounts.set(username, account);
      return account;
    },

    issueTokens(account) {
      const [access, refresh] = [`access-${randomUUID()}`, `refresh-${randomUUID()}`];
      sessions.set(`Bearer ${access}`, { account, isExpired: false });
      refreshTokens.set(refresh, account);
      return { token_type: 'Bearer', access_token: access, refresh_token: refresh };
    },
  };
}
