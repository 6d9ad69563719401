import { i18n } from '../../i18n';
import type { RestorableRide } from '../../services/sync/deletedRideService';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useStored, type Stored } from '../useStored';
import { useToday } from '../useToday';

export function useDeletedRides(): { stored: Stored<RestorableRide[]>; restore: Action<[RestorableRide[]]> } {
  const { deletedRides, notify } = useApp();
  return {
    stored: useStored({
      key: ['deletedRides', useToday()],
      tables: ['deleted_rides', 'rides'],
      read: deletedRides.list,
    }),
    restore: useAction(async (chosen: RestorableRide[]) => {
      await deletedRides.restore(chosen.map(({ ride }) => ride.id));
      notify({ kind: 'success', title: i18n.t('sync.deleted.restored', { count: chosen.length }) });
    }),
  };
}
