import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessActions } from '../../src/hooks/sensors/usePairing';
import { useRadioAccess } from '../../src/hooks/sensors/useSensors';
import { Banner, Button } from '../ui';

/** Why Bluetooth cannot be used, and the ways on from there. Nothing while it can. */
export function AccessBanner({ onRidePowerFree }: { onRidePowerFree?(): void }): ReactNode {
  const { t } = useTranslation();
  const access = useRadioAccess();
  const { allow, openSettings } = useAccessActions();
  if (access === 'ready') return null;
  return (
    <Banner
      kind={access === 'unasked' ? 'info' : 'warning'}
      title={t(`bluetooth.access.${access}.title`)}
      detail={t(
        access === 'denied' && !openSettings
          ? 'bluetooth.access.denied.inBrowser'
          : `bluetooth.access.${access}.detail`,
      )}
    >
      {access === 'unasked' && (
        <Button title={t('bluetooth.access.allow')} busy={allow.busy} onPress={allow.run} />
      )}
      {access === 'denied' && openSettings && (
        <Button title={t('common.openSettings')} onPress={openSettings.run} />
      )}
      {onRidePowerFree && (
        <Button variant="neutral" title={t('bluetooth.access.powerFree')} onPress={onRidePowerFree} />
      )}
    </Banner>
  );
}
