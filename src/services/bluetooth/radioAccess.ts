import type { RadioAccess } from '../../domain/bluetooth/vocabulary';
import type { Radio } from '../../ports/bluetooth';
import type { PermissionState } from '../../ports/system';
import { createEmitter, type Unsubscribe } from '../../utils/emitter';

/** Whether Bluetooth may be used and is on. The radio is left alone until permission is given. */
export interface AccessWatch {
  current(): RadioAccess;
  /** Looks again, without asking the rider. */
  check(): Promise<void>;
  request(): Promise<void>;
  onChange(listener: () => void): Unsubscribe;
  stop(): void;
}

export function watchAccess(radio: Radio | undefined): AccessWatch {
  const changes = createEmitter();
  let permission: PermissionState = 'undetermined';
  let isOn = true;
  let stopWatchingPower: Unsubscribe | undefined;

  async function learn(by: 'status' | 'request'): Promise<void> {
    if (!radio) return;
    permission = await radio.permission[by]();
    if (permission === 'granted') {
      stopWatchingPower ??= radio.onPower((isNowOn) => {
        isOn = isNowOn;
        changes.emit();
      });
    }
    changes.emit();
  }

  return {
    check: () => learn('status'),
    request: () => learn('request'),
    onChange: changes.subscribe,
    stop: () => stopWatchingPower?.(),
    current() {
      if (!radio) return 'unsupported';
      if (permission !== 'granted') return permission === 'denied' ? 'denied' : 'unasked';
      return isOn ? 'ready' : 'off';
    },
  };
}
