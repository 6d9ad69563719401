import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryCards } from '../../components/ride/summary/SummaryCards';
import { Banner, Button, ConfirmDialog, Loaded, Row, Screen } from '../../components/ui';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useRideControls } from '../../src/hooks/ride/useRideControls';
import { useRideScreen } from '../../src/hooks/ride/useRideScreen';
import { useRideSummary } from '../../src/hooks/ride/useRideSummary';
import { useFormat } from '../../src/hooks/usePreferences';

export default function RideSummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { resume } = useRideControls();
  const { review, edits, edit, uploads, isRecovered, save, discard } = useRideSummary();
  const timerS = useLiveRide((ride) => ride?.timerS ?? 0);
  const [isDiscarding, setDiscarding] = useState(false);
  if (!useRideScreen(isDiscarding ? 'Today' : 'History')) return <Screen />;
  return (
    <Screen
      width="columns"
      footer={
        <Row gap="sm">
          <Button
            grow
            variant="danger"
            title={t('common.discard')}
            disabled={save.busy}
            onPress={() => setDiscarding(true)}
          />
          <Button grow variant="neutral" title={t('ride.resume')} disabled={save.busy} onPress={resume} />
          <Button grow icon="checkmark" title={t('common.save')} busy={save.busy} onPress={save.run} />
        </Row>
      }
    >
      {isRecovered && <Banner title={t('rideSummary.recovered')} detail={t('rideSummary.recoveredBody')} />}
      <Loaded from={review}>
        {(read) => read && <SummaryCards review={read} edits={edits} onEdit={edit} uploads={uploads} />}
      </Loaded>
      {isDiscarding && (
        <ConfirmDialog
          destructive
          title={t('rideSummary.discardTitle')}
          message={t('rideSummary.discardBody', { duration: format.duration(timerS) })}
          confirmTitle={t('common.discard')}
          cancelTitle={t('rideSummary.keep')}
          busy={discard.busy}
          onConfirm={discard.run}
          onCancel={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}
