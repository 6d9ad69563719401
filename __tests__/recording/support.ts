import { startTestDevice } from '../../dev/testing/testDevice';

export const pass = (device, seconds) => device.clock.advance(seconds * 1000);
export const live = (device) => device.app.recording.snapshot();
export const cues = (device) => device.controls.cues.getState().played;
export const rowCount = async (device, table) =>
  (await device.app.db.first(`SELECT count(*) AS n FROM ${table}`)).n;

/** A rider who is already turning 200 W on a connected trainer, and who rides at 8 m/s outdoors. */
export async function startRider(options?) {
  const device = await startTestDevice(options);
  device.controls.bluetooth.rider.setState({ powerW: 200, heartRateBpm: 150 });
  device.controls.recording.gps.setState({ speedMs: 8 });
  await device.controls.bluetooth.pair('trainer', 'strap');
  device.app.sensors.engage('indoor');
  await pass(device, 3);
  return device;
}
