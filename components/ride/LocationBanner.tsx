import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationAccess } from '../../src/hooks/ride/useOutdoorSetup';
import type { LocationProblem } from '../../src/services/recording/recordingTypes';
import { Banner, Button, Text } from '../ui';

export function LocationBanner({ problem }: { problem: LocationProblem }): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useLocationAccess();
  return (
    <Banner kind="warning" title={t('rideSetup.locationNeeded')} detail={t(`recording.location.${problem}`)}>
      {openSettings ? (
        <Button variant="outline" icon="settings" title={t('common.openSettings')} onPress={openSettings} />
      ) : (
        problem === 'denied' && <Text>{t('rideSetup.allowInBrowser')}</Text>
      )}
    </Banner>
  );
}
