import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ROLE_LOOKS } from '../../components/sensors/looks';
import type { RadioAccess } from '../../src/domain/bluetooth/vocabulary';
import {
  useAccessActions,
  useAccessPrompt,
  usePairedDevices,
  useScan,
} from '../../src/hooks/sensors/usePairing';
import { useRadioAccess } from '../../src/hooks/sensors/useSensors';
import { useHeartRateAccess } from '../../src/hooks/watch/useHeartRateAccess';
import { explain } from '../../src/i18n/explain';
import { PillButton } from '../components/Buttons';
import { Hint, Page } from '../components/Page';

function WristHeartRate(): ReactNode {
  const { t } = useTranslation();
  const { state, change } = useHeartRateAccess();
  if (!state) return null;
  const detail = t(`watch.heartRate.${state}`);
  return (
    <PillButton
      {...ROLE_LOOKS.heartRate}
      title={t('figures.heartRate')}
      detail={detail}
      onPress={change.run}
    />
  );
}

function Nearby(): ReactNode {
  const { t } = useTranslation();
  const { nearby, error, retry, pair } = useScan('outdoor');
  if (error)
    return (
      <>
        <Hint>{explain(error)}</Hint>
        <PillButton icon="refresh" title={t('common.retry')} onPress={retry} />
      </>
    );
  return (
    <>
      <Hint>{t(nearby.length > 0 ? 'bluetooth.pairing.nearby' : 'watch.searching')}</Hint>
      {nearby.map((device) => {
        const name = device.name ?? t('bluetooth.unnamed');
        return (
          <PillButton
            key={device.id}
            icon="add-circle"
            title={name}
            detail={t(`bluetooth.roles.${device.role ?? 'unknown'}`)}
            label={t('bluetooth.pairing.pairNamed', { name })}
            onPress={() => pair(device)}
          />
        );
      })}
    </>
  );
}

function NoRadio({ access }: { access: Exclude<RadioAccess, 'ready'> }): ReactNode {
  const { t } = useTranslation();
  const { allow, openSettings } = useAccessActions();
  return (
    <>
      <Hint>{t(`bluetooth.access.${access}.title`)}</Hint>
      {access === 'unasked' && (
        <PillButton icon="bluetooth" title={t('bluetooth.access.allow')} onPress={allow.run} />
      )}
      {access === 'denied' && openSettings && (
        <PillButton icon="settings" title={t('common.openSettings')} onPress={openSettings.run} />
      )}
    </>
  );
}

export function SensorsScreen({ onBack }: { onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const access = useRadioAccess();
  const { devices, forget } = usePairedDevices('outdoor');
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = devices.find(({ id }) => id === chosenId);
  useAccessPrompt();

  if (chosen)
    return (
      <Page key={chosen.id} title={chosen.name ?? t('bluetooth.unnamed')} onBack={() => setChosenId(null)}>
        <PillButton
          icon="trash"
          tone="danger"
          title={t('bluetooth.pairing.forget')}
          onPress={() => {
            forget(chosen.id);
            setChosenId(null);
          }}
        />
      </Page>
    );
  // The key returns the list to its top, where a device lands once it is paired.
  return (
    <Page key={devices.length} title={t('rideSetup.sensors')} onBack={onBack}>
      {devices.map(({ id, name, role, link }) => (
        <PillButton
          key={id}
          {...ROLE_LOOKS[role ?? 'unknown']}
          title={name ?? t('bluetooth.unnamed')}
          detail={t(`bluetooth.links.${access === 'ready' ? link : 'idle'}`)}
          onPress={() => setChosenId(id)}
        />
      ))}
      <WristHeartRate />
      {access === 'ready' ? <Nearby /> : <NoRadio access={access} />}
    </Page>
  );
}
