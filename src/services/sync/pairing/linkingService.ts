import type { CorePorts } from '../../../ports/core';
import { Refusal } from '../../../utils/refusal';
import { isFailure } from '../api';
import type { GroupService } from '../groupService';
import { receiveInvitation, sendInvitation } from './exchange';
import { openMailbox, type Mailbox } from './mailbox';

export type LinkingRole = 'holder' | 'joiner';

export type LinkingState =
  | { step: 'idle' | 'connecting' | 'typeNumber' | 'finishing' | 'linked' | 'confirmLinked' | 'joined' }
  | { step: 'showCode'; code: string; expiresAt: number }
  | { step: 'showNumber'; number: string }
  | { step: 'failed'; error: unknown };

/** One attempt at a time to link two devices. Its steps and its failure are published, never thrown. */
export interface LinkingService {
  /** Goes through `showCode` and `typeNumber` to `linked`. */
  showCode(): Promise<void>;
  typeNumber(number: string): void;
  /** Goes through `showNumber` and `confirmLinked` to `joined`. */
  enterCode(code: string): Promise<void>;
  /** The rider has seen "Linked" on the other device. */
  confirmLinked(): void;
  cancel(): void;
}

interface Dependencies {
  ports: CorePorts;
  group: GroupService;
  serverUrl(): string;
  publish(state: LinkingState): void;
}

interface Attempt {
  show(state: LinkingState): void;
  /** Shows a step, and waits for the rider's answer to it. */
  ask(state: LinkingState): Promise<string>;
  openMailbox(code: string): Mailbox;
}

export function createLinkingService({ ports, group, serverUrl, publish }: Dependencies): LinkingService {
  const { random } = ports;
  let cancellation = new AbortController();
  let question: { step: LinkingState['step']; resolve(answer: string): void } | null = null;

  function answer(step: LinkingState['step'], text = ''): void {
    if (question?.step !== step) return;
    question.resolve(text);
    question = null;
    publish({ step: 'finishing' });
  }

  function abandon(): void {
    cancellation.abort();
    cancellation = new AbortController();
    question = null;
  }

  async function attempt(steps: (attempt: Attempt) => Promise<LinkingState>): Promise<void> {
    abandon();
    const { signal } = cancellation;
    const show = (state: LinkingState): void => void (signal.aborted || publish(state));
    const ask = (state: LinkingState): Promise<string> =>
      new Promise((resolve, reject) => {
        if (signal.aborted) return reject();
        signal.addEventListener('abort', reject);
        question = { step: state.step, resolve };
        show(state);
      });
    // A screen that locks would stop answering the other device.
    const allowSleep = ports.device.keepAwake();
    signal.addEventListener('abort', allowSleep);
    try {
      show({ step: 'connecting' });
      await ports.clock.breathe();
      show(await steps({ show, ask, openMailbox: (code) => openMailbox(ports, serverUrl(), code, signal) }));
    } catch (error) {
      show({
        step: 'failed',
        error: isFailure(error, 'rateLimited') ? new Refusal('sync.pairing.tooManyTries') : error,
      });
    } finally {
      signal.removeEventListener('abort', allowSleep);
      if (!signal.aborted) allowSleep();
    }
  }

  return {
    typeNumber: (number) => answer('typeNumber', number),
    confirmLinked: () => answer('confirmLinked'),

    showCode: () =>
      attempt(async ({ show, ask, ...party }) => {
        await sendInvitation({
          ...party,
          random,
          invite: group.invite,
          showCode: (code, expiresAt) => show({ step: 'showCode', code, expiresAt }),
          async askNumber(expiresAt) {
            const number = await ask({ step: 'typeNumber' });
            if (ports.clock.now() >= expiresAt) throw new Refusal('sync.pairing.expired');
            return number;
          },
        });
        return { step: 'linked' };
      }),

    enterCode: (code) =>
      attempt(async ({ show, ask, ...party }) => {
        const showNumber = (number: string): void => show({ step: 'showNumber', number });
        const invitation = await receiveInvitation({ ...party, random, showNumber }, code);
        await ask({ step: 'confirmLinked' });
        await group.join(invitation);
        return { step: 'joined' };
      }),

    cancel() {
      abandon();
      publish({ step: 'idle' });
    },
  };
}
