import type { Session, SessionKind } from '../../src/domain/coach/session';
import type { Tone } from '../../src/theme';
import type { IconName } from '../ui';

export interface Look {
  icon: IconName;
  tone: Tone;
}

const LOOKS: Record<SessionKind, Look> = {
  rest: { icon: 'moon', tone: 'cadence' },
  recovery: { icon: 'leaf', tone: 'route' },
  test: { icon: 'stopwatch', tone: 'best' },
  race: { icon: 'flag', tone: 'plan' },
  endurance: { icon: 'bicycle', tone: 'primary' },
  tempo: { icon: 'speedometer', tone: 'success' },
  threshold: { icon: 'flame', tone: 'best' },
  vo2: { icon: 'pulse', tone: 'plan' },
  anaerobic: { icon: 'flash', tone: 'danger' },
};

export const lookOf = ({ kind }: Session): Look => LOOKS[kind];
