import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useFormat } from '../../src/hooks/usePreferences';
import { Button, Sheet, Stack, StatGrid, StatTile, Text } from '../ui';

interface RecoverySheetProps {
  onResume(): void;
  onSave(): void;
  onClose(): void;
}

/** Offered at launch for a ride that the app was closed on. Closing it keeps the ride. */
export function RecoverySheet({ onResume, onSave, onClose }: RecoverySheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { timerS, distanceM } = useLiveRide((ride) => ({
    timerS: ride?.timerS ?? 0,
    distanceM: ride?.distanceM,
  }));
  return (
    <Sheet title={t('ride.paused.recovered.title')} onClose={onClose}>
      <Text tone="muted">{t('ride.paused.recovered.body')}</Text>
      <StatGrid columns={2}>
        <StatTile label={t('figures.time')} value={format.stopwatch(timerS)} />
        <StatTile label={t('figures.distance')} {...format.distance(distanceM)} />
      </StatGrid>
      <Stack gap="sm">
        <Button icon="play" title={t('ride.resume')} onPress={onResume} />
        <Button variant="outline" icon="checkmark" title={t('ride.finishAndSave')} onPress={onSave} />
      </Stack>
    </Sheet>
  );
}
