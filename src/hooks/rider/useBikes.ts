import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { bikeSchema, type Bike } from '../../domain/records/bike';
import type { RiddenBike } from '../../services/rider/bikeService';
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
  const { bikes } = useApp();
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
      if (bike) await bikes.remove(bike.id);
      onDone();
    }),
  };
}
