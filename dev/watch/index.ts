import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { WatchPorts } from '../../src/ports/watch';
import { createEmitter } from '../../src/utils/emitter';
import type { StandInContext, StandIns } from '../core';
import { createSwitchedPermission, type SwitchedPermission } from '../core/switchedPermission';

const wristSchema = z.object({
  /** Null lets it drift, and 0 is a watch that has lost the skin. */
  heartRateBpm: z.number().nullable().catch(null),
  hasCrown: z.boolean().catch(true),
});

export interface WatchControls {
  wrist: StoreApi<z.infer<typeof wristSchema>>;
  heartRatePermission: SwitchedPermission;
  turnCrown(points: number): void;
  /** The side button, which is also Back. */
  pressButton(): void;
}

/** A watch's crown, button and heart-rate sensor. Any other device gets none of them. */
export async function createWatchStandIns({
  ports: { clock, device },
  persistedStore,
}: StandInContext): Promise<StandIns<WatchPorts, WatchControls>> {
  const wrist = await persistedStore('dev.wrist', wristSchema);
  const permission = await createSwitchedPermission(persistedStore, 'heartRate');
  const turns = createEmitter<number>();
  const presses = createEmitter();
  const backListeners: (() => void)[] = [];

  const ports: WatchPorts = {
    wristControls: {
      hasCrown: () => wrist.getState().hasCrown,
      onCrown: turns.subscribe,
      onButton: presses.subscribe,
      onBack(listener) {
        backListeners.push(listener);
        return () => void backListeners.splice(backListeners.indexOf(listener), 1);
      },
    },
    wristHeartRate: {
      permission,
      watch: (onPulse) =>
        clock.every(1000, () => {
          const bpm = wrist.getState().heartRateBpm ?? 140 + 12 * Math.sin(clock.now() / 40_000);
          if (permission.store.getState().state === 'granted') onPulse({ bpm, ageMs: 0 });
        }),
    },
  };

  return {
    ports: device.kind === 'watch' ? ports : {},
    controls: {
      wrist,
      heartRatePermission: permission,
      turnCrown: (points) => wrist.getState().hasCrown && turns.emit(points),
      pressButton() {
        backListeners.at(-1)?.();
        presses.emit();
      },
    },
  };
}
