import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupActions } from '../../src/hooks/sync/useDevices';
import { usePalette } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import type { ProfileQuestion } from '../../src/services/sync/profiles';
import { Button, Card, Divider, StatGrid, StatTile, Text } from '../ui';

const SIDES = [
  { side: 'own', keep: 'sync.profiles.keepOwn' },
  { side: 'other', keep: 'sync.profiles.keepOther' },
] as const;

export function ProfileChoiceCard({ question }: { question: ProfileQuestion }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { keepProfile } = useGroupActions();
  return (
    <Card
      icon="people"
      tone="profile"
      title={t('sync.profiles.title')}
      subtitle={t('sync.profiles.body')}
      style={{ borderColor: usePalette().primary }}
    >
      {SIDES.map(({ side, keep }) => (
        <Fragment key={side}>
          <Divider />
          <Text variant="row">{t(`sync.profiles.${side}`)}</Text>
          <StatGrid>
            <StatTile
              size="title"
              label={t('sync.profiles.weight')}
              {...format.weight(question[side].weightKg)}
            />
            <StatTile size="title" label={t('sync.profiles.ftp')} {...format.power(question[side].ftpW)} />
            <StatTile
              size="title"
              label={t('sync.profiles.maxHr')}
              {...format.heartRate(question[side].maxHr)}
            />
          </StatGrid>
          <Button variant="outline" title={t(keep)} onPress={() => keepProfile.run(question[side])} />
        </Fragment>
      ))}
    </Card>
  );
}
