import type { StoreApi } from 'zustand/vanilla';
import { roleOf, withDevice } from '../../domain/bluetooth/roles';
import type { PairedDevice, SensorSettings } from '../../domain/bluetooth/settings';
import type { Source } from '../../domain/bluetooth/sources';
import { CHARACTERISTICS } from '../../domain/bluetooth/uuids';
import type { LinkState, Place } from '../../domain/bluetooth/vocabulary';
import type { Radio } from '../../ports/bluetooth';
import type { CancelTimer } from '../../ports/clock';
import { createEmitter, type Unsubscribe } from '../../utils/emitter';
import { createConnection, type Connection } from './connection';
import type { Feed } from './feed';
import type { AccessWatch } from './radioAccess';
import type { Session } from './session';
import type { Timers } from './timing';
import type { TrafficLog } from './trafficLog';
import type { TrainerControl } from './trainerControl';

const TICK_MS = 1000;
/** Links outlast their last user by this long, so that moving between screens drops none. */
const LINGER_MS = 5000;
const LINGER_TO_RELEASE_BRAKE_MS = 120_000;

export interface Member extends PairedDevice, Source {
  link: LinkState;
  batteryPct: number | null;
  /** A browser forgets its devices on a reload. */
  needsChoosing: boolean;
}

/** The paired devices, connected for as long as something holds them. */
export interface Fleet {
  members(): Member[];
  hold(place: Place): Unsubscribe;
  onEvent(listener: (event: 'packet' | 'tick' | 'change') => void): Unsubscribe;
  stop(): void;
}

interface Dependencies {
  radio: Radio | undefined;
  access: AccessWatch;
  timers: Timers;
  settings: StoreApi<SensorSettings>;
  control: TrainerControl;
  log: TrafficLog;
  report(error: unknown): void;
}

export function createFleet({ radio, access, timers, settings, control, log, report }: Dependencies): Fleet {
  const events = createEmitter<'packet' | 'tick' | 'change'>();
  const connections = new Map<string, Connection>();
  const holds = new Set<{ place: Place }>();
  const releasedAtMs = { indoor: -Infinity, outdoor: -Infinity };
  let cancelTick: CancelTimer | null = null;
  let isStopped = false;

  const find = (id: string): PairedDevice | undefined =>
    settings.getState().devices.find((device) => device.id === id);
  const needsChoosing = (id: string): boolean => radio?.finder.kind === 'chooser' && !radio.finder.holds(id);
  const isInUse = (place: Place, lingerMs = LINGER_MS): boolean =>
    [...holds].some((hold) => hold.place === place) || timers.monotonic() - releasedAtMs[place] < lingerMs;

  function isWanted({ id, role }: PairedDevice): boolean {
    if (isStopped || needsChoosing(id) || !['ready', 'off'].includes(access.current())) return false;
    if (role !== 'trainer') return isInUse('indoor') || isInUse('outdoor');
    return isInUse('indoor', settings.getState().brake ? LINGER_TO_RELEASE_BRAKE_MS : LINGER_MS);
  }

  /** What a device turns out to have outranks what it advertised. */
  function adopt(device: PairedDevice, session: Session, feed: Feed): void {
    const role = device.role === 'trainer' ? device.role : roleOf(device.name, session.characteristics);
    const hasFtms = device.hasFtms || session.has(CHARACTERISTICS.bikeData);
    if (role !== device.role || hasFtms !== device.hasFtms)
      settings.setState(({ devices }) => ({ devices: withDevice(devices, { ...device, role, hasFtms }) }));
    if (role === 'trainer') control.attach(device, session, feed).catch(report);
  }

  function connectionTo(paired: PairedDevice, through: Radio): Connection {
    const device = (): PairedDevice => find(paired.id) ?? paired;
    return createConnection({
      radio: through,
      timers,
      device,
      note: log.note,
      isRiding: log.isRiding,
      wheelMm: () => settings.getState().wheelMm,
      onOpen: (session, feed) => adopt(device(), session, feed),
      onPacket: () => events.emit('packet'),
      onBattery: () => events.emit('change'),
      onChange: () => events.emit('change'),
    });
  }

  function reconcile(): void {
    const wanted = settings.getState().devices.filter(isWanted);
    for (const device of wanted)
      if (radio && !connections.has(device.id)) connections.set(device.id, connectionTo(device, radio));
    connections.forEach((connection, id) => connection.want(wanted.some((device) => device.id === id)));
    if (wanted.length > 0) cancelTick ??= timers.after(TICK_MS, tick);
    events.emit('change');
  }

  function tick(): void {
    cancelTick = null;
    connections.forEach((connection) => connection.checkSilence());
    reconcile();
    events.emit('tick');
  }

  settings.subscribe(({ devices }, before) => devices !== before.devices && reconcile());
  access.onChange(reconcile);

  return {
    onEvent: events.subscribe,

    members: () =>
      settings.getState().devices.map((device) => {
        const connection = connections.get(device.id);
        const feed = connection?.feed();
        return {
          ...device,
          link: connection?.state() ?? 'idle',
          streams: feed?.streams ?? [],
          batteryPct: feed?.batteryPct ?? null,
          needsChoosing: needsChoosing(device.id),
        };
      }),

    hold(place) {
      const hold = { place };
      holds.add(hold);
      if (settings.getState().devices.length > 0) access.check().catch(report);
      return () => {
        if (holds.delete(hold)) releasedAtMs[place] = timers.monotonic();
      };
    },

    stop() {
      isStopped = true;
      cancelTick?.();
      reconcile();
    },
  };
}
