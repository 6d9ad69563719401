import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PrivacyState, PrivacyTopic } from '../../src/hooks/deliveries/usePrivacy';
import { Button, Card, Pill, Stack, Text } from '../ui';

const TOPICS = {
  services: { icon: 'cloud-upload', tone: 'speed', screen: 'Services' },
  health: { icon: 'heart', tone: 'heart', screen: 'Services' },
  sync: { icon: 'sync', tone: 'primary', screen: 'Devices' },
  watch: { icon: 'watch', tone: 'cadence', screen: null },
  maps: { icon: 'earth', tone: 'route', screen: null },
  files: { icon: 'archive', tone: 'plan', screen: 'Backup' },
} as const;

export function PrivacyTopicCard({ topic, state }: { topic: PrivacyTopic; state?: PrivacyState }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { screen, ...look } = TOPICS[topic];
  const title = t(`privacy.topics.${topic}.title`);
  return (
    <Card
      {...look}
      title={title}
      accessory={
        state && <Pill title={t(`privacy.states.${state}`)} tone={state === 'on' ? 'primary' : 'muted'} />
      }
    >
      {(['when', 'what', 'control'] as const).map((part) => (
        <Stack key={part} gap="none">
          <Text variant="label" tone="muted">
            {t(`privacy.${part}`)}
          </Text>
          <Text>{t(`privacy.topics.${topic}.${part}`)}</Text>
        </Stack>
      ))}
      {screen && state !== 'absent' && (
        <Button
          variant="link"
          icon="options"
          title={t('privacy.manage')}
          label={`${t('privacy.manage')}, ${title}`}
          onPress={() => navigation.navigate(screen)}
        />
      )}
    </Card>
  );
}
