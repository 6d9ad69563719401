import { setImmediate } from 'node:timers/promises';
import { readWholeVersion } from '../../src/db/absorbVersion';
import { RECORD_REPOSITORIES } from '../../src/db/repositories';
import { versionRepository } from '../../src/db/repositories/versionRepository';
import type { DeviceKind } from '../../src/domain/records/ride';
import type { RecordVersion } from '../../src/domain/records/versions';
import type { Network } from '../../src/ports/system';
import type { LinkingState } from '../../src/services/sync/pairing/linkingService';
import { startTestDevice, type TestDevice, type TestDeviceOptions } from '../testing/testDevice';
import { createInProcessStandIn, type InProcessStandIn } from './standIn';

const STEP_PATIENCE_MS = 60_000;

/** A test device whose sync server is that stand-in. Its other requests go where they did. */
export async function startSyncDevice(
  server: Pick<Network, 'fetch'>,
  options: TestDeviceOptions = {},
): Promise<TestDevice> {
  const sync = 'https://sync.invalid';
  const device = await startTestDevice({ ...options, addresses: { ...options.addresses, sync } });
  const { network } = device.corePorts;
  const fetchElsewhere = network.fetch;
  network.fetch = (url, init) => (url.startsWith(sync) ? server.fetch(url, init) : fetchElsewhere(url, init));
  return device;
}

/** Passes time on a device until its linking reaches that step. Throws the error of one that fails instead. */
export async function reachStep<Step extends LinkingState['step']>(
  device: TestDevice,
  step: Step,
): Promise<LinkingState & { step: Step }> {
  for (let waitedMs = 0; waitedMs <= STEP_PATIENCE_MS; waitedMs += 500) {
    await setImmediate();
    const state = device.app.linkingState.getState();
    if (state.step === step) return state as LinkingState & { step: Step };
    if (state.step === 'failed') throw state.error;
    await device.clock.advance(500);
  }
  throw new Error(`Linking never reached ${step}`);
}

/** The rider's steps, up to the joiner's last question. */
export async function exchangeCodes(holder: TestDevice, joiner: TestDevice): Promise<void> {
  void holder.app.linking.showCode();
  void joiner.app.linking.enterCode((await reachStep(holder, 'showCode')).code);
  await reachStep(holder, 'typeNumber');
  holder.app.linking.typeNumber((await reachStep(joiner, 'showNumber')).number);
  await reachStep(holder, 'linked');
  await reachStep(joiner, 'confirmLinked');
}

/** Syncs each in turn until every change has reached them all. */
export async function syncAll(...devices: TestDevice[]): Promise<void> {
  for (let round = 0; round < 2; round++) for (const device of devices) await device.app.sync.now();
}

/** Links each joiner to the holder as a rider would, and finishes their first sync. */
export async function linkDevices(holder: TestDevice, ...joiners: TestDevice[]): Promise<void> {
  for (const joiner of joiners) {
    await exchangeCodes(holder, joiner);
    joiner.app.linking.confirmLinked();
    await reachStep(joiner, 'joined');
    for (const device of [holder, joiner]) device.app.linking.cancel();
  }
  await syncAll(...joiners, holder);
}

/** A stand-in server, and one linked device of each kind given. */
export async function startLinkedDevices(
  ...kinds: DeviceKind[]
): Promise<{ server: InProcessStandIn; devices: TestDevice[] }> {
  const server = createInProcessStandIn();
  const devices = await Promise.all(kinds.map((kind) => startSyncDevice(server, { kind })));
  await linkDevices(devices[0], ...devices.slice(1));
  await syncAll(...devices);
  return { server, devices };
}

/** All that the rider owns on a device, by `type id`, to compare with another's. */
export async function contentsOf({
  app: { db },
}: TestDevice): Promise<Record<string, Partial<RecordVersion> & { payload?: string }>> {
  const contents: Awaited<ReturnType<typeof contentsOf>> = {};
  for (const { type, id } of await versionRepository.changedSince(db, 0, -1)) {
    const repository = RECORD_REPOSITORIES.find((candidate) => candidate.type === type);
    if (!repository) continue;
    const payload = await repository.readPayload(db, id);
    const version = await readWholeVersion(db, repository, id);
    contents[`${type} ${id}`] = {
      ...version,
      payload: payload ? Buffer.from(payload).toString('base64') : undefined,
    };
  }
  return contents;
}
