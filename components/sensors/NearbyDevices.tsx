import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Place } from '../../src/domain/bluetooth/vocabulary';
import { useAccessActions, useChooser, useScan } from '../../src/hooks/sensors/usePairing';
import { useTrainerStatus } from '../../src/hooks/sensors/useSensors';
import { usePalette } from '../../src/hooks/usePalette';
import { explain } from '../../src/i18n/explain';
import { Banner, Button, ListRow, Row, Stack, Text } from '../ui';
import { ROLE_LOOKS } from './looks';

function ScanResults({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { nearby, error, retry, pair } = useScan(place);
  const { openSettings } = useAccessActions();
  const trainerName = useTrainerStatus().name;
  if (error)
    return (
      <Banner kind="warning" title={t('bluetooth.pairing.scanFailed')} detail={explain(error)}>
        <Button variant="neutral" title={t('common.retry')} onPress={retry} />
        {openSettings && (
          <Button variant="neutral" title={t('common.openSettings')} onPress={openSettings.run} />
        )}
      </Banner>
    );
  return (
    <>
      <Row gap="sm">
        <Text variant="label" tone="muted">
          {t('bluetooth.pairing.nearby')}
        </Text>
        <ActivityIndicator
          size="small"
          color={palette.primary}
          aria-label={t('bluetooth.pairing.searching')}
        />
      </Row>
      {nearby.map((device) => {
        const name = device.name ?? t('bluetooth.unnamed');
        const role = device.role ?? 'unknown';
        const detail =
          role === 'trainer' && trainerName
            ? t('bluetooth.pairing.replaces', { name: trainerName })
            : t(`bluetooth.roles.${role}`);
        return (
          <ListRow key={device.id} title={name} detail={detail} {...ROLE_LOOKS[role]}>
            <Button
              variant="outline"
              title={t('bluetooth.pairing.pair')}
              label={t('bluetooth.pairing.pairNamed', { name })}
              onPress={() => pair(device)}
            />
          </ListRow>
        );
      })}
    </>
  );
}

/** A phone's scan, or the button that opens a browser's chooser. */
export function NearbyDevices({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const chooser = useChooser();
  return (
    <Stack>
      {chooser ? (
        <>
          <Text tone="muted">{t('bluetooth.pairing.chooserHint')}</Text>
          <Button
            variant="outline"
            icon="add"
            title={t('bluetooth.pairing.choose')}
            busy={chooser.busy}
            onPress={chooser.run}
          />
        </>
      ) : (
        <ScanResults place={place} />
      )}
      <Text variant="caption" tone="muted">
        {t('bluetooth.pairing.wakeHint')}
      </Text>
    </Stack>
  );
}
