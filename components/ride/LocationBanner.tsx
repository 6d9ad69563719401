import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationAccess } from '../../src/hooks/ride/useOutdoorSetup';
import type { LocationProblem } from '../../src/services/recording/recordingTypes';
import { Banner, Button } from '../ui';

export function LocationBanner({ problem }: { problem: LocationProblem }): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useLocationAccess();
  // No page can open a browser's settings, so the words say where to find them.
  const isBlockedByBrowser = problem === 'denied' && !openSettings;
  return (
    <Banner
      kind="warning"
      title={t('rideSetup.locationNeeded')}
      detail={t(isBlockedByBrowser ? 'rideSetup.allowInBrowser' : `recording.location.${problem}`)}
    >
      {openSettings && (
        <Button variant="outline" icon="settings" title={t('common.openSettings')} onPress={openSettings} />
      )}
    </Banner>
  );
}
