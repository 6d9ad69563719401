import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { rideSchema, type Ride } from '../../domain/records/ride';
import type { Samples } from '../../domain/samples';
import type { RideDetail } from '../../services/history/historyService';
import { RIDE_TABLES, type RideEdits } from '../../services/rider/rideService';
import { nameField } from '../formFields';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useStored, type Stored } from '../useStored';
import { useToday } from '../useToday';

export interface RideDetailModel {
  /** Null once the ride is deleted. */
  detail: Stored<RideDetail | null>;
  samples: Stored<Samples>;
  edit: Action<[RideEdits]>;
  remove: Action;
}

export function useRideDetail(rideId: string): RideDetailModel {
  const { rides, history } = useApp();
  const today = useToday();
  return {
    detail: useStored({
      key: ['rideDetail', rideId, today],
      tables: RIDE_TABLES,
      read: () => history.detail(rideId),
    }),
    // Samples never change, so an edit neither reads them again nor restarts the replay.
    samples: useStored({ key: ['rideSamples', rideId], tables: [], read: () => rides.samples(rideId) }),
    edit: useAction((edits) => rides.edit(rideId, edits)),
    remove: useAction(() => rides.remove(rideId)),
  };
}

type RideFields = Pick<Ride, 'name' | 'type' | 'bikeId'>;

export function useRideEditor(
  ride: Ride,
  onSaved: () => void,
): { form: UseFormReturn<RideFields>; save: Action } {
  const { rides } = useApp();
  const form = useForm({
    resolver: zodResolver(rideSchema.pick({ type: true, bikeId: true }).extend({ name: nameField() })),
    defaultValues: { name: ride.name, type: ride.type, bikeId: ride.bikeId },
  });
  const { dirtyFields } = form.formState;
  // Only what was changed is written, or it would undo an edit that another device made meanwhile.
  const save = useAction(() =>
    form.handleSubmit(async (fields) => {
      const changed = Object.entries(fields).filter(([name]) => dirtyFields[name as keyof RideFields]);
      await rides.edit(ride.id, Object.fromEntries(changed));
      onSaved();
    })(),
  );
  return { form, save };
}
