import {
  decodeFeature,
  decodeFtmsResponse,
  decodeMachineStatus,
  decodeRange,
  encodeFtms,
  FTMS_RESULT,
  FTMS_STATUS,
  type FtmsCommand,
} from '../../../domain/bluetooth/ftms';
import { narrowed, type Load, type LoadMode } from '../../../domain/bluetooth/loads';
import { CHARACTERISTICS } from '../../../domain/bluetooth/uuids';
import { WIND_RESISTANCE } from '../../../domain/physics';
import { createEmitter } from '../../../utils/emitter';
import { clamp } from '../../../utils/numbers';
import type { Session } from '../session';
import { proceduresOn, type Driver, type Outcome } from './driver';

const GRANT_LIMIT_MS = 10_000;

const OUTCOMES: Record<number, Outcome | 'invalid' | undefined> = {
  [FTMS_RESULT.success]: 'done',
  [FTMS_RESULT.unsupported]: 'unsupported',
  [FTMS_RESULT.invalid]: 'invalid',
  [FTMS_RESULT.notPermitted]: 'controlTaken',
};

/** Without a readable feature list, both modes are tried and the replies decide. */
function modesIn(featureBytes: Uint8Array | null): LoadMode[] {
  const { truncated, simulation, powerTarget } = decodeFeature(featureBytes ?? new Uint8Array());
  const offered = { simulation, erg: powerTarget };
  return (['simulation', 'erg'] as const).filter((mode) => truncated || offered[mode]);
}

export async function openFtmsDriver(session: Session): Promise<Driver> {
  const modes = modesIn(await session.read(CHARACTERISTICS.feature));
  const { min = 0, max = 0 } = decodeRange(
    (await session.read(CHARACTERISTICS.powerRange)) ?? new Uint8Array(),
  );
  const procedure = proceduresOn(session, CHARACTERISTICS.controlPoint, decodeFtmsResponse);
  const losses = createEmitter<'reset' | 'taken'>();
  await session.subscribe(CHARACTERISTICS.machineStatus, (bytes) => {
    const { opcode } = decodeMachineStatus(bytes);
    if (opcode === FTMS_STATUS.reset) losses.emit('reset');
    if (opcode === FTMS_STATUS.controlLost) losses.emit('taken');
  });

  /** `instead` is tried once if the trainer calls the command invalid. */
  async function send(command: FtmsCommand, instead?: FtmsCommand): Promise<Outcome> {
    const limitMs = command.op === 'requestControl' ? GRANT_LIMIT_MS : undefined;
    const reply = await procedure(encodeFtms(command), limitMs);
    if (reply === null) return 'unanswered';
    const outcome = (reply !== 'unsent' && OUTCOMES[reply.result ?? 0]) || 'refused';
    if (outcome !== 'invalid') return outcome;
    return instead ? send(instead) : 'refused';
  }

  const commandFor = (load: Load): FtmsCommand =>
    load.mode === 'erg'
      ? { op: 'targetPower', powerW: max > min ? clamp(load.watts, min, max) : load.watts }
      : { op: 'simulation', windMps: 0, gradePct: load.gradePct, crr: load.crr, cwKgM: WIND_RESISTANCE };

  return {
    protocol: 'ftms',
    modes,
    onControlLost: losses.subscribe,
    apply: (load) => send(commandFor(load), commandFor(narrowed(load))),
    async takeControl() {
      const outcome = await send({ op: 'requestControl' });
      // A trainer that is running already calls this a failure.
      if (outcome === 'done') await send({ op: 'start' });
      return outcome;
    },
  };
}
