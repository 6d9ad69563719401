import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FIGURES } from '../../components/ride/LiveFigure';
import { LoadingState } from '../../components/ui';
import type { Ride } from '../../src/domain/records/ride';
import { useRideControls } from '../../src/hooks/ride/useRideControls';
import { useRideSummary } from '../../src/hooks/ride/useRideSummary';
import { useFormat } from '../../src/hooks/usePreferences';
import { explain } from '../../src/i18n/explain';
import { EdgeButton, PillButton } from '../components/Buttons';
import { Field, FieldPair } from '../components/Fields';
import { Hint, Page } from '../components/Page';

/** No training load here: only the phone knows the rider well enough to score a ride. */
function Totals({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const gain = format.height(ride.gainM);
  const averageOf = (unit: string): string => t('watch.average', { unit });
  return (
    <>
      <FieldPair>
        <Field
          icon="time"
          tone="primary"
          label={t('figures.duration')}
          caption={t('figures.time')}
          value={format.stopwatch(ride.durationS)}
        />
        <Field {...FIGURES.distance} label={t('figures.distance')} {...format.distance(ride.distanceM)} />
      </FieldPair>
      <FieldPair>
        <Field
          {...FIGURES.gain}
          label={t('figures.gain')}
          {...gain}
          caption={t('watch.heights.gain', { unit: gain.unit })}
        />
        <Field
          {...FIGURES.heartRate}
          {...format.heartRate(ride.avgHr)}
          label={t('watch.avgHr')}
          caption={averageOf(t('units.bpm'))}
        />
      </FieldPair>
      {ride.avgPowerW !== null && (
        <FieldPair>
          <Field
            {...FIGURES.power}
            {...format.power(ride.avgPowerW)}
            label={t('watch.avgPower')}
            caption={averageOf(t('units.watts'))}
          />
          <Field icon="flame" tone="plan" label={t('watch.work')} {...format.energy(ride.workKj)} />
        </FieldPair>
      )}
    </>
  );
}

export function SummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const { resume } = useRideControls();
  const { review, save, discard } = useRideSummary();
  const [isDiscarding, setDiscarding] = useState(false);
  const discardLook = { icon: 'trash', tone: 'danger', title: t('common.discard') } as const;

  if (isDiscarding)
    return (
      <Page key="discard" title={t('rideSummary.discardTitle')} onBack={() => setDiscarding(false)}>
        <PillButton {...discardLook} onPress={discard.run} />
        <Hint>{t('watch.noUndo')}</Hint>
      </Page>
    );
  return (
    <Page
      title={t('ride.summaryTitle')}
      edge={
        <EdgeButton
          filled
          tone="primary"
          icon="checkmark"
          title={t('common.save')}
          aria-busy={save.busy}
          onPress={save.run}
        />
      }
    >
      {review.error ? (
        <Hint>{explain(review.error)}</Hint>
      ) : review.data ? (
        <Totals ride={review.data.ride} />
      ) : (
        <LoadingState />
      )}
      <PillButton icon="play" title={t('ride.resume')} onPress={resume} />
      <PillButton {...discardLook} onPress={() => setDiscarding(true)} />
    </Page>
  );
}
