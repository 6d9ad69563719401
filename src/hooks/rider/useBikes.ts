import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { bikeSchema, type Bike } from '../../domain/records/bike';
import type { RiddenBike } from '../../services/rider/bikeService';
import { Refusal } from '../../utils/refusal';
import { nameField } from '../formFields';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useStored, type Stored } from '../useStored';

export function useBikes(): Stored<Bike[]> {
  return useStored({ key: ['bikes'], tables: ['bikes'], read: ({ bikes }) => bikes.list() });
}

export function useRiddenBikes(): Stored<RiddenBike[]> {
  return useStored({
    key: ['riddenBikes'],
    tables: ['bikes', 'rides'],
    read: ({ bikes }) => bikes.listWithDistance(),
  });
}

interface BikeEditor {
  form: UseFormReturn<Omit<Bike, 'id'>>;
  save: Action;
  remove: Action;
}

/** Edits that bike, or adds one. `onDone` is given a bike that was just added. */
export function useBikeEditor(bike: Bike | undefined, onDone: (added?: Bike) => void): BikeEditor {
  const { bikes, recording } = useApp();
  const form = useForm({
    resolver: zodResolver(bikeSchema.omit({ id: true }).extend({ name: nameField() })),
    defaultValues: {
      name: bike?.name ?? '',
      isEbike: bike?.isEbike ?? false,
      archived: bike?.archived ?? false,
    },
  });
  return {
    form,
    save: useAction(() =>
      form.handleSubmit(async (fields) => {
        if (!bike) return onDone(await bikes.add(fields));
        await bikes.edit(bike.id, fields);
        onDone();
      })(),
    ),
    remove: useAction(async () => {
      // The ride is scored at Save, when it must still be known whether this is an e-bike.
      if (bike && recording.snapshot()?.setup.bikeId === bike.id) throw new Refusal('bikes.inUse');
      if (bike) await bikes.remove(bike.id);
      onDone();
    }),
  };
}
