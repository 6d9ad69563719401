import { startApp, type App } from '../../src/bootstrap';
import type { Ports } from '../../src/ports';
import type { RiderAnswers } from '../../src/services/rider/riderService';
import type { StandInContext } from '../core';
import { createStandIns, type Controls } from '../standIns';
import { createHardware, type Hardware, type HardwareOptions } from './memoryPorts';

export const TEST_RIDER: RiderAnswers = { weightKg: 75, ftpW: 250, maxHr: 190 };

export interface TestDeviceOptions extends HardwareOptions {
  /** Null stops before onboarding. */
  rider?: RiderAnswers | null;
  addresses?: StandInContext['addresses'];
  /** Replaces ports, or removes them with `undefined`. */
  ports?: Partial<Ports>;
}

/** The whole app below its screens, on stand-ins. `app` and `controls` are new after each relaunch. */
export interface TestDevice extends Hardware {
  app: App;
  controls: Controls;
  /** Kills the app and starts it again on the same storage, `afterMs` later. */
  relaunch(afterMs?: number): Promise<void>;
}

export async function startTestDevice(options: TestDeviceOptions = {}): Promise<TestDevice> {
  const hardware = createHardware(options);

  async function boot(): Promise<Pick<TestDevice, 'app' | 'controls'>> {
    const { ports, controls } = await createStandIns(hardware.corePorts, options.addresses ?? {});
    const app = await startApp({ ...ports, ...options.ports });
    controls.follow(app);
    return { app, controls };
  }

  const device: TestDevice = {
    ...hardware,
    ...(await boot()),
    async relaunch(afterMs = 0) {
      hardware.kill();
      await hardware.clock.advance(afterMs);
      Object.assign(device, await boot());
    },
  };
  if (options.rider !== null) await device.app.rider.enrol(options.rider ?? TEST_RIDER);
  return device;
}

/** Starts `work`, kills the app at the first statement that `shouldKill` picks, and relaunches it. */
export async function killDuring(
  device: TestDevice,
  work: () => Promise<unknown>,
  shouldKill: (statement: string) => boolean,
): Promise<void> {
  await new Promise((ended, failed) => {
    device.disk.beforeStatement = (statement): unknown =>
      shouldKill(statement) && ended(device.disk.cutOff());
    work().then(ended, failed);
  });
  device.disk.beforeStatement = undefined;
  await device.relaunch();
}
