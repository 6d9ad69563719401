import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FIGURES_BY_ROLE } from '../../src/domain/bluetooth/sources';
import { useLiveSensors, useTrainerStatus } from '../../src/hooks/sensors/useSensors';
import { useFormat } from '../../src/hooks/usePreferences';
import type { DeviceView } from '../../src/store/sensorStore';
import { IconButton, IconTile, Row, Stack, Text } from '../ui';
import { FIGURE_LOOKS, ROLE_LOOKS } from './looks';

const LOW_BATTERY_PCT = 15;
const LINK_TONES = { idle: 'muted', connecting: 'primary', connected: 'success', lost: 'warning' } as const;

export function PairedDeviceRow({ device, onForget }: { device: DeviceView; onForget(): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { protocol } = useTrainerStatus();
  const link = useLiveSensors(({ access }) => (access === 'ready' ? device.link : 'idle'));
  const { role, batteryPct, readings } = device;
  const name = device.name ?? t('bluetooth.unnamed');
  const { icon, tone } = ROLE_LOOKS[role ?? 'unknown'];
  const state = t(`bluetooth.links.${link}`);
  const isLow = batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
  const facts = [
    role === 'trainer' && protocol && t(`bluetooth.protocols.${protocol}`),
    batteryPct !== null &&
      t(isLow ? 'bluetooth.batteryLow' : 'bluetooth.battery', { percent: format.percent(batteryPct).text }),
  ].filter(Boolean);
  const values = (role ? FIGURES_BY_ROLE[role] : [])
    .filter((figure) => readings[figure] !== null)
    .map((figure) => format[FIGURE_LOOKS[figure].measure](readings[figure]));

  return (
    <Row gap="xs">
      <Row
        grow
        accessible
        role="group"
        aria-label={[name, state, ...facts, ...values.map(({ text }) => text)].join(', ')}
      >
        <IconTile name={icon} tone={link === 'connected' ? tone : 'muted'} />
        <Stack gap="none" grow>
          <Text variant="row" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone={isLow ? 'warning' : 'muted'}>
            <Text variant="caption" tone={LINK_TONES[link]}>
              {state}
            </Text>
            {facts.map((fact) => ` · ${fact}`).join('')}
          </Text>
          {values.length > 0 && (
            <Row wrap>
              {values.map(({ value, unit }) => (
                <Text key={unit} variant="title">
                  {value}
                  <Text variant="caption" tone="muted">{` ${unit}`}</Text>
                </Text>
              ))}
            </Row>
          )}
        </Stack>
      </Row>
      <IconButton
        icon="trash-outline"
        tone="muted"
        label={t('bluetooth.pairing.forgetNamed', { name })}
        onPress={onForget}
      />
    </Row>
  );
}
