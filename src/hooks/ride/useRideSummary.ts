import { useState } from 'react';
import { newBestsOf, type NewBest } from '../../domain/newBests';
import { rideSchema, type Ride, type RideFacts } from '../../domain/records/ride';
import type { Samples } from '../../domain/samples';
import { i18n } from '../../i18n';
import { defaultNameOf } from '../../i18n/rideName';
import type { SummaryEdits } from '../../services/recording/recordingTypes';
import { FITNESS_TABLES } from '../../services/rider/fitnessService';
import { useDeliveryChoices, type DeliveryChooser } from '../deliveries/useDeliveryChoices';
import { useLiveRide } from '../recording/useLiveRide';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useStored, type Stored } from '../useStored';

const CHECKPOINT_KEY = 'summaryEdits.v1';
const editsSchema = rideSchema.pick({ name: true, type: true, bikeId: true, laps: true }).partial();

export interface RideReview {
  ride: Ride;
  samples: Samples;
  newBests: NewBest[];
  /** What the ride is called if the rider types nothing. */
  defaultName: string;
}

interface RideSummary {
  review: Stored<RideReview | null>;
  edits: SummaryEdits;
  edit(changes: SummaryEdits): void;
  uploads: DeliveryChooser;
  isRecovered: boolean;
  save: Action;
  discard: Action;
}

/** A ride can be resumed from its summary, so laps may have been added since their labels were corrected. */
function restoredEdits(kept: unknown, recordedLaps: RideFacts['laps']): SummaryEdits {
  const { laps, ...edits } = editsSchema.safeParse(kept).data ?? {};
  if (!laps) return edits;
  const relabelled = recordedLaps.map((lap, position) => ({ ...lap, label: (laps[position] ?? lap).label }));
  const added = laps.slice(recordedLaps.length);
  const stillFollows = added[0]?.startS === recordedLaps.at(-1)?.endS;
  return { ...edits, laps: stillFollows ? [...relabelled, ...added] : relabelled };
}

/** Edits are kept with the unsaved ride, so leaving the summary or losing the app loses none of them. */
export function useRideSummary(): RideSummary {
  const { recording, deliveries, notify } = useApp();
  const uploads = useDeliveryChoices();
  const { rideId, sampleCount, isRecovered } = useLiveRide((ride) => ({
    rideId: ride?.setup.id,
    sampleCount: ride?.sampleCount,
    isRecovered: ride?.isRecovered ?? false,
  }));
  const [edits, setEdits] = useState(() =>
    restoredEdits(recording.kept(CHECKPOINT_KEY), recording.snapshot()?.laps ?? []),
  );
  const { name: typedName, ...scoredEdits } = edits;

  const review = useStored({
    key: ['rideReview', rideId, sampleCount, scoredEdits],
    tables: [...FITNESS_TABLES, 'bikes'],
    keepPrevious: true,
    async read({ rides, fitness }) {
      const draft = recording.draft(scoredEdits);
      if (!draft) return null;
      const ride = await rides.preview(draft);
      const { recent } = await fitness.ability(ride.localDate);
      const newBests = newBestsOf(ride, recent.curve);
      return { ride, samples: draft.samples, newBests, defaultName: defaultNameOf(draft.facts) };
    },
  });

  return {
    review,
    edits,
    uploads,
    isRecovered,
    edit(changes) {
      const edited = { ...edits, ...changes };
      setEdits(edited);
      recording.keep(CHECKPOINT_KEY, edited);
    },
    save: useAction(async () => {
      const draft = recording.draft();
      if (!draft) return;
      const name = typedName?.trim() || defaultNameOf(draft.facts);
      await recording.save({ ...scoredEdits, name }, (tx, ride) =>
        deliveries.enqueue(tx, ride, uploads.choices),
      );
      notify({ kind: 'success', title: i18n.t('rideSummary.saved') });
    }),
    discard: useAction(recording.discard),
  };
}
