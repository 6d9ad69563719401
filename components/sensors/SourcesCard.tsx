import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FIGURES_BY_ROLE } from '../../src/domain/bluetooth/sources';
import { FIGURES } from '../../src/domain/bluetooth/vocabulary';
import { useSensorSettings } from '../../src/hooks/sensors/useSensorSettings';
import { Card, ChipGroup, Text } from '../ui';
import { Setting } from './Setting';

/** A choice for each figure that more than one paired device can give. */
export function SourcesCard(): ReactNode {
  const { t } = useTranslation();
  const [{ devices, sources }, change] = useSensorSettings();
  const contested = FIGURES.map((figure) => ({
    figure,
    rivals: devices.filter(({ role }) => role && FIGURES_BY_ROLE[role].includes(figure)),
  })).filter(({ rivals }) => rivals.length > 1);
  if (contested.length === 0) return null;
  return (
    <Card
      icon="git-merge"
      tone="cadence"
      title={t('bluetooth.sources.title')}
      subtitle={t('bluetooth.sources.subtitle')}
    >
      {contested.map(({ figure, rivals }) => (
        <Setting key={figure} title={t(`bluetooth.figures.${figure}`)}>
          <ChipGroup
            label={t('bluetooth.sources.label', { figure: t(`bluetooth.figures.${figure}`) })}
            choices={[
              { value: undefined, title: t('bluetooth.sources.automatic') },
              ...rivals.map(({ id, name }) => ({ value: id, title: name ?? t('bluetooth.unnamed') })),
            ]}
            value={rivals.find(({ id }) => id === sources[figure])?.id}
            onChange={(id) => change({ sources: { ...sources, [figure]: id } })}
          />
        </Setting>
      ))}
      <Text variant="caption" tone="muted">
        {t('bluetooth.sources.hint')}
      </Text>
    </Card>
  );
}
