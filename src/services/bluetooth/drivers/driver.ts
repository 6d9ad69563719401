import type { Load, LoadMode } from '../../../domain/bluetooth/loads';
import type { TrainerProtocol } from '../../../domain/bluetooth/vocabulary';
import type { Session } from '../session';

const REPLY_LIMIT_MS = 3000;
const WRITE_TRIES = 3;
const WRITE_RETRY_MS = 250;

export type Failure = 'controlTaken' | 'unanswered' | 'refused';
export type Outcome = 'done' | 'unsupported' | Failure;

/** One control protocol, on one session. */
export interface Driver {
  protocol: TrainerProtocol;
  modes: readonly LoadMode[];
  takeControl(): Promise<Outcome>;
  apply(load: Load): Promise<Outcome>;
  onControlLost?(listener: (cause: 'reset' | 'taken') => void): unknown;
}

/** What a trainer needs to know to simulate a road. */
export interface Rig {
  riderKg(): number;
  wheelMm(): number;
}

/** Writes a command and gives its reply, or null when there is none. */
export type Procedure<Reply> = (command: Uint8Array, limitMs?: number) => Promise<Reply | null | 'unsent'>;

/** A procedure ends at the indication for its own opcode, which can arrive before the write resolves. */
export function proceduresOn<Reply extends { requestOpcode?: number }>(
  session: Session,
  uuid: string,
  decode: (bytes: Uint8Array) => Reply,
): Procedure<Reply> {
  let onReply: ((reply: Reply) => void) | undefined;
  return async (command, limitMs = REPLY_LIMIT_MS) => {
    await session.subscribe(uuid, (bytes) => onReply?.(decode(bytes)));
    // A write fails while the trainer is busy, or before its indications are really on.
    for (let tries = 0; tries < WRITE_TRIES; tries++) {
      const replied = new Promise<Reply>((resolve) => {
        onReply = (reply) => reply.requestOpcode === command[0] && resolve(reply);
      });
      if (await session.write(uuid, command)) return session.wait(limitMs, replied);
      await session.wait(WRITE_RETRY_MS);
    }
    return 'unsent';
  };
}
