import { useState } from 'react';
import { z } from 'zod';
import type { DeliveryChoices } from '../../domain/deliveries/standing';
import { DESTINATIONS, type Destination } from '../../domain/records/delivery';
import { useApp } from '../useApp';

const CHECKPOINT_KEY = 'deliveryChoices.v1';
const choicesSchema = z.partialRecord(z.enum(DESTINATIONS), z.boolean()).catch({});

export interface DeliveryChooser {
  choices: DeliveryChoices;
  choose(destination: Destination, isOn: boolean): void;
}

/** Kept with the unsaved ride, so that an upload that was switched off stays off after a restart. */
export function useDeliveryChoices(): DeliveryChooser {
  const { recording } = useApp();
  const [choices, setChoices] = useState<DeliveryChoices>(() =>
    choicesSchema.parse(recording.kept(CHECKPOINT_KEY)),
  );
  return {
    choices,
    choose(destination, isOn) {
      const chosen = { ...choices, [destination]: isOn };
      setChoices(chosen);
      recording.keep(CHECKPOINT_KEY, chosen);
    },
  };
}
