import type { Page } from '@playwright/test';
import type { LoggedWrite, RiderSwitches, SimulatedDevice, TrainerModel } from '../../dev/bluetooth/switches';
import { button, expect } from './test';

const NAMES: Record<SimulatedDevice, string> = {
  trainer: '(Smart Trainer|KICKR|Tacx Neo) Sim',
  strap: 'Heart Strap Sim',
  powerMeter: 'Power Pedals Sim',
  speedCadence: 'Speed Cadence Sim',
};

export const pairingSheet = (page: Page) => page.getByRole('dialog', { name: 'Pair devices' });

/** Pairs in a sheet that is open already, then closes it. It works while the clock is held. */
export async function pairInSheet(page: Page, devices: SimulatedDevice[]) {
  const sheet = pairingSheet(page);
  for (const device of devices) {
    await button(sheet, new RegExp(`^Pair ${NAMES[device]}`)).click();
    await expect(sheet.getByLabel(new RegExp(`^${NAMES[device]}, Connected`))).toBeVisible();
  }
  await button(sheet, 'Done').click();
}

/** From any screen that shows the trainer chip. */
export async function pairTrainer(page: Page, devices: SimulatedDevice[] = ['trainer', 'strap']) {
  await button(page, 'Pair trainer').click();
  await pairInSheet(page, devices);
}

/** Call it before pairing. */
export const chooseTrainerModel = (page: Page, model: TrainerModel) =>
  page.evaluate((chosen) => cobblewatt.controls.bluetooth.hardware.setState({ model: chosen }), model);

export const setRider = (page: Page, figures: Partial<RiderSwitches>) =>
  page.evaluate((fixed) => cobblewatt.controls.bluetooth.rider.setState(fixed), figures);

export const switchTrainer = (page: Page, isOn: boolean) =>
  page.evaluate((trainer) => cobblewatt.controls.bluetooth.switchedOn.setState({ trainer }), isOn);

export const trainerWrites = (page: Page): Promise<LoggedWrite[]> =>
  page.evaluate(() => cobblewatt.controls.bluetooth.writes.getState().log);
