import { decodeBattery } from '../../domain/bluetooth/sensorPackets';
import { STREAM_KINDS, streamAfter, type Stream } from '../../domain/bluetooth/streams';
import { CHARACTERISTICS, shortUuid } from '../../domain/bluetooth/uuids';
import type { Session } from './session';
import type { Timers } from './timing';

/** Enough to show what a device sends, when pairing goes wrong before any ride. */
const PACKETS_ALWAYS_LOGGED = 10;

/** The ride data of one session. */
export interface Feed {
  streams: Stream[];
  batteryPct: number | null;
  heardAtMs: number | null;
  silentForMs(): number;
}

export interface FeedOptions {
  timers: Timers;
  wheelMm(): number;
  isRiding(): boolean;
  onPacket(): void;
  onBattery(): void;
}

/** Null when the device has no ride data to give. */
export async function openFeed(session: Session, options: FeedOptions): Promise<Feed | null> {
  const { timers } = options;
  const openedAtMs = timers.monotonic();
  const kinds = STREAM_KINDS.filter(({ uuid }) => session.has(uuid));
  const feed: Feed = {
    streams: kinds.map(() => ({})),
    batteryPct: null,
    heardAtMs: null,
    silentForMs: () => timers.monotonic() - (feed.heardAtMs ?? openedAtMs),
  };
  let packets = 0;

  function takePacket(index: number, bytes: Uint8Array): void {
    const before = feed.streams[index];
    const atMs = timers.monotonic();
    const after = streamAfter(before, kinds[index], bytes, { atMs, wheelMm: options.wheelMm() });
    if (after.hasShortPackets && !before.hasShortPackets)
      session.note(`${shortUuid(kinds[index].uuid)} sends fewer bytes than its flags announce`);
    packets++;
    feed.heardAtMs = atMs;
    feed.streams[index] = after;
    options.onPacket();
  }

  function takeBattery(bytes: Uint8Array | null): void {
    const percent = bytes ? decodeBattery(bytes).percent : undefined;
    if (percent === undefined || percent > 100) return;
    feed.batteryPct = percent;
    options.onBattery();
  }

  const isLogged = (): boolean => packets < PACKETS_ALWAYS_LOGGED || options.isRiding();
  const subscribed = await Promise.all(
    kinds.map(({ uuid }, index) => session.subscribe(uuid, (bytes) => takePacket(index, bytes), isLogged)),
  );
  if (!subscribed.includes(true)) return null;
  void session.read(CHARACTERISTICS.battery).then(takeBattery);
  void session.subscribe(CHARACTERISTICS.battery, takeBattery);
  return feed;
}
