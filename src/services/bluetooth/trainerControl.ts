import type { StoreApi } from 'zustand/vanilla';
import { loadFor, type LoadMode } from '../../domain/bluetooth/loads';
import { matchAfter, UNMATCHED } from '../../domain/bluetooth/powerMatch';
import type { PairedDevice, SensorSettings } from '../../domain/bluetooth/settings';
import type { TrainerStatus, TrainerTarget } from '../../domain/bluetooth/vocabulary';
import { createEmitter, type Unsubscribe } from '../../utils/emitter';
import { discoverProtocols } from './drivers';
import type { Feed } from './feed';
import type { Session } from './session';
import { startSteering, type Steering } from './steering';
import type { Timers } from './timing';

/** Some firmware sends nothing until it has been asked for control. */
const WAKE_AFTER_MS = 5000;
/** Other firmware stops sending within this time of being asked. */
const MUTED_WITHIN_MS = 2000;
const LISTEN_MS = 1000;

type ControlState = Pick<TrainerStatus, 'protocol' | 'problem'>;
const UNCONTROLLED: ControlState = { protocol: null, problem: null };

/** Holds the target across connections, and steers whichever session is the trainer's. */
export interface TrainerControl {
  setTarget(target: TrainerTarget): void;
  retryControl(): void;
  attach(device: PairedDevice, session: Session, feed: Feed): Promise<void>;
  /** Takes one second of the trainer's own power and of the power that is recorded. */
  comparePower(trainerW: number | null, recordedW: number | null): void;
  state(): ControlState;
  onChange(listener: () => void): Unsubscribe;
}

interface Dependencies {
  timers: Timers;
  settings: StoreApi<SensorSettings>;
  riderKg(): number;
}

export function createTrainerControl({ timers, settings, riderKg }: Dependencies): TrainerControl {
  const changes = createEmitter();
  /** What a trainer's last silence taught us, by its id. */
  const cautions = new Map<string, 'listenFirst' | 'readOnly'>();
  let target: TrainerTarget = { mode: 'released' };
  let match = UNMATCHED;
  let current: { session: Session; state: ControlState; steering?: Steering } | null = null;
  const nudge = (): void => current?.steering?.nudge();
  const rig = { riderKg, wheelMm: () => settings.getState().wheelMm };
  const brake = {
    get: () => settings.getState().brake,
    set: (mode: LoadMode | null) => void (mode !== brake.get() && settings.setState({ brake: mode })),
  };
  settings.subscribe(nudge);

  async function attach({ id, name }: PairedDevice, session: Session, feed: Feed): Promise<void> {
    const own: NonNullable<typeof current> = { session, state: UNCONTROLLED };
    current = own;
    function show(protocol: ControlState['protocol'], problem: ControlState['problem']): void {
      if (protocol === own.state.protocol && problem === own.state.problem) return;
      own.state = { protocol, problem };
      changes.emit();
    }
    async function listenUntilSilent(isEnough = () => false): Promise<void> {
      while (session.isOpen() && feed.silentForMs() < WAKE_AFTER_MS && !isEnough())
        await session.wait(LISTEN_MS);
    }

    const { drivers, hasRoadFeel } = await discoverProtocols(session, name, rig);
    if (!drivers.some(({ modes }) => modes.length > 0)) {
      show(null, 'noControl');
      await listenUntilSilent();
      await drivers.at(0)?.takeControl();
      return;
    }
    if (cautions.get(id) === 'readOnly') {
      show(null, 'readOnly');
      await listenUntilSilent();
    } else if (cautions.has(id)) await listenUntilSilent(() => feed.heardAtMs !== null);
    if (!session.isOpen()) return;
    cautions.delete(id);

    const askedAtMs = timers.monotonic();
    own.steering = startSteering({
      session,
      timers,
      drivers,
      brake,
      onState: show,
      wanted() {
        const { difficultyPct, roadFeel } = settings.getState();
        return loadFor(target, { difficultyPct, roadFeel: hasRoadFeel ? roadFeel : 'off' }, match.factor);
      },
    });

    if ((await session.ended) !== 'silent' || drivers[0].protocol !== 'ftms') return;
    if (feed.heardAtMs === null) cautions.set(id, 'listenFirst');
    else if (Math.abs(feed.heardAtMs - askedAtMs) < MUTED_WITHIN_MS) cautions.set(id, 'readOnly');
  }

  return {
    attach,
    onChange: changes.subscribe,
    state: () => (current?.session.isOpen() ? current.state : UNCONTROLLED),

    setTarget(newest) {
      target = newest;
      nudge();
    },

    retryControl() {
      cautions.clear();
      if (current?.steering) current.steering.retryControl();
      else current?.session.end('closed');
    },

    comparePower(trainerW, recordedW) {
      const { factor } = match;
      if (target.mode === 'erg') match = matchAfter(match, trainerW, recordedW);
      if (match.factor !== factor) nudge();
    },
  };
}
