import type * as HealthConnect from 'react-native-health-connect';
import type { CorePorts } from '../../ports/core';
import type { HealthStore } from '../../ports/deliveries';
import type { PermissionState } from '../../ports/system';
import { Refusal } from '../../utils/refusal';
import { toHealthConnect, WRITTEN_TYPES } from './healthConnectMapper';

// Health Connect lists what is granted, and cannot tell a refusal from a question never asked.
const ASKED_KEY = 'healthConnectAsked';

export function createHealthConnectWriter(
  connect: typeof HealthConnect,
  { settings, clock }: Pick<CorePorts, 'settings' | 'clock'>,
): HealthStore {
  /** Before Android 14 it is an app of its own, which may be missing. */
  const open = async (): Promise<boolean> =>
    (await connect.getSdkStatus()) === connect.SdkAvailabilityStatus.SDK_AVAILABLE && connect.initialize();

  async function grantedTypes(): Promise<Set<string>> {
    const granted = (await open()) ? await connect.getGrantedPermissions() : [];
    return new Set(
      granted.filter(({ accessType }) => accessType === 'write').map(({ recordType }) => recordType),
    );
  }

  async function status(): Promise<PermissionState> {
    if ((await grantedTypes()).has('ExerciseSession')) return 'granted';
    return (await settings.get(ASKED_KEY)) ? 'denied' : 'undetermined';
  }

  return {
    name: 'Health Connect',

    permission: {
      status,
      async request() {
        const wanted = WRITTEN_TYPES.map((recordType) => ({ accessType: 'write' as const, recordType }));
        if (await open())
          await connect.requestPermission(wanted as Parameters<typeof connect.requestPermission>[0]);
        await settings.set(ASKED_KEY, 'yes');
        return status();
      },
    },

    async openSettings() {
      if (!(await open())) throw new Refusal('serviceProblems.healthConnectMissing');
      connect.openHealthConnectSettings();
    },

    async write(entry) {
      // One to a call: the library throws on mixed types and on an empty list, and a call has a size limit.
      for (const record of toHealthConnect(entry, await grantedTypes(), clock.now()))
        await connect.insertRecords([record]);
    },
  };
}
