import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FIGURES_BY_ROLE } from '../../src/domain/bluetooth/sources';
import type { Figure } from '../../src/domain/bluetooth/vocabulary';
import { useLiveSensors, useReading } from '../../src/hooks/sensors/useSensors';
import { useFormat } from '../../src/hooks/usePreferences';
import { FIGURE_LOOKS } from './looks';
import type { PairingSheetProps } from './PairingSheet';
import { StatusChip } from './StatusChip';

interface SensorChipProps extends Pick<PairingSheetProps, 'place'> {
  figure: Figure;
}

/** One live figure, or the offer to pair its sensor. It opens the pairing sheet. */
export function SensorChip({ figure, place }: SensorChipProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const value = useReading(figure);
  const hasSensor = useLiveSensors(({ devices }) =>
    devices.some(({ role }) => role && role !== 'trainer' && FIGURES_BY_ROLE[role].includes(figure)),
  );
  const { icon, tone, measure } = FIGURE_LOOKS[figure];
  if (value === null && !hasSensor)
    return <StatusChip place={place} icon={icon} title={t(`bluetooth.chip.pair.${figure}`)} />;
  const state = value === null ? t('bluetooth.chip.noSignal') : format[measure](value).text;
  return (
    <StatusChip
      place={place}
      icon={icon}
      tone={value === null ? undefined : tone}
      title={state}
      label={t('bluetooth.chip.sensorState', { sensor: t(`bluetooth.chip.sensors.${figure}`), state })}
    />
  );
}
