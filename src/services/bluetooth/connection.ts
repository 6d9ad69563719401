import type { PairedDevice } from '../../domain/bluetooth/settings';
import { CHARACTERISTICS, shortUuid } from '../../domain/bluetooth/uuids';
import type { LinkState } from '../../domain/bluetooth/vocabulary';
import type { Radio } from '../../ports/bluetooth';
import { createEmitter } from '../../utils/emitter';
import { openFeed, type Feed, type FeedOptions } from './feed';
import { openSession, type Session } from './session';
import { createAlarm, withinLimit } from './timing';

const RETRY_MS = 3000;
const CONNECT_LIMIT_MS = 30_000;
const DISCONNECT_LIMIT_MS = 2000;
/** A sensor may fall quiet while its crank or wheel stands still. A trainer should not. */
const SILENCE_LIMIT_MS = { trainer: 10_000, sensor: 30_000 };
/** A trainer that has just been switched on may hide its main service for a while. */
const TRIES_FOR_FTMS = 5;

/** Keeps one device connected while it is wanted. Its attempts never overlap. */
export interface Connection {
  want(isWanted: boolean): void;
  state(): LinkState;
  feed(): Feed | null;
  /** Ends a link that looks alive but sends nothing. */
  checkSilence(): void;
}

interface ConnectionOptions extends FeedOptions {
  radio: Radio;
  device(): PairedDevice;
  note(line: string): void;
  onOpen(session: Session, feed: Feed): void;
  onChange(): void;
}

export function createConnection(options: ConnectionOptions): Connection {
  const { radio, timers, device } = options;
  const note = (words: string): void => options.note(`${device().role ?? 'device'} ${words}`);
  const unwanted = createEmitter();
  let live: { session: Session; feed: Feed } | null = null;
  let isWanted = false;
  let isRunning = false;
  let wasConnected = false;
  let fellSilent = false;
  let triesWithoutFtms = 0;

  async function serve(session: Session): Promise<void> {
    note(
      `connected to ${JSON.stringify(device().name)}: ${session.characteristics.map(shortUuid).join(' ')}`,
    );
    const lacksFtms = device().hasFtms && !session.has(CHARACTERISTICS.bikeData);
    if (lacksFtms && ++triesWithoutFtms <= TRIES_FOR_FTMS) throw new Error('its services are incomplete');
    if (!lacksFtms) triesWithoutFtms = 0;
    const feed = await openFeed(session, options);
    if (!feed || !session.isOpen()) throw new Error('it gives no ride data');
    live = { session, feed };
    wasConnected = true;
    options.onOpen(session, feed);
    options.onChange();
    fellSilent = (await session.ended) === 'silent';
    live = null;
    options.onChange();
  }

  async function attempt(): Promise<void> {
    let session: Session | undefined;
    const stopWatching = unwanted.subscribe(() => session?.end('closed'));
    try {
      const connecting = radio.connect(device().id, () => session?.end('dropped'));
      const link = await withinLimit(timers, CONNECT_LIMIT_MS, connecting, unwanted.subscribe);
      session = openSession(link, timers, note);
      if (isWanted) await serve(session);
    } catch (error) {
      if (isWanted) note(`could not connect: ${String(error)}`);
    }
    stopWatching();
    session?.end('closed');
  }

  async function run(): Promise<void> {
    isRunning = true;
    while (isWanted) {
      const retry = createAlarm(timers);
      const stopWatching = unwanted.subscribe(retry.ring);
      await attempt();
      // Disconnecting fails when the link is gone already, and on some systems it hangs.
      const teardown = withinLimit(timers, DISCONNECT_LIMIT_MS, radio.disconnect(device().id));
      await Promise.allSettled([teardown, retry.sleep(RETRY_MS)]);
      stopWatching();
    }
    isRunning = false;
  }

  return {
    feed: () => live?.feed ?? null,

    want(wanted) {
      if (wanted === isWanted) return;
      isWanted = wanted;
      wasConnected = false;
      if (!wanted) unwanted.emit();
      else if (!isRunning) void run();
    },

    state() {
      if (!isWanted) return 'idle';
      // After a silence, only data proves that the device is back.
      if (live?.session.isOpen() && (!fellSilent || live.feed.heardAtMs !== null)) return 'connected';
      return wasConnected ? 'lost' : 'connecting';
    },

    checkSilence() {
      const limitMs = SILENCE_LIMIT_MS[device().role === 'trainer' ? 'trainer' : 'sensor'];
      if (live && live.feed.silentForMs() >= limitMs) live.session.end('silent');
    },
  };
}
