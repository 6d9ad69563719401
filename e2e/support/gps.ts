import type { Page } from '@playwright/test';
import type { GpsSwitches } from '../../dev/recording/switches';
import type { PermissionState } from '../../src/ports/system';

export const setGps = (page: Page, switches: Partial<GpsSwitches>) =>
  page.evaluate((changes) => cobblewatt.controls.recording.gps.setState(changes), switches);

export const setLocationPermission = (page: Page, state: PermissionState) =>
  page.evaluate(
    (chosen) => cobblewatt.controls.recording.permission.store.setState({ state: chosen }),
    state,
  );
