import { createStore } from 'zustand/vanilla';
import { startTestDevice } from '../../dev/testing/testDevice';
import { createSimulatedLink, linkSwitchesSchema } from '../../dev/watch/simulatedLink';

export async function startPair({ isInContact = true, ...phoneOptions } = {}) {
  const switches = createStore(() => linkSwitchesSchema.parse({ isInContact }));
  const link = createSimulatedLink(switches);
  const phone = await startTestDevice({ ...phoneOptions, ports: { wearLink: link.phone } });
  const watch = await startTestDevice({ kind: 'watch', rider: null, ports: { wearLink: link.watch } });

  /** Nothing here waits on real time, so a fixed number of turns lets both sides finish. */
  async function settle() {
    for (let turn = 0; turn < 40; turn++) await phone.clock.advance(0);
  }
  async function setContact(isOn) {
    switches.setState({ isInContact: isOn });
    await settle();
  }

  await settle();
  return { phone, watch, link, switches, settle, setContact };
}

export async function startRide(watch, options = {}) {
  await watch.controls.watch.heartRatePermission.request();
  await watch.app.recording.start({ kind: 'outdoor', ...options });
}

export async function recordRide(watch, seconds = 20, options = {}) {
  await startRide(watch, options);
  await watch.clock.advance(seconds * 1000);
  return watch.app.recording.save();
}

export const ridesOn = async ({ app }) =>
  (await app.db.all('SELECT id FROM rides ORDER BY start_at')).map(({ id }) => id);

export const noticeOn = ({ app }) => app.notices.getState().notice?.title;

export const ridePaths = async (end) => (await end.list()).filter((path) => /^\/(rides|receipts)/.test(path));
