import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyTopicCard } from '../../components/deliveries/PrivacyTopicCard';
import { Card, Columns, Screen, Text } from '../../components/ui';
import { usePrivacy, type PrivacyTopic } from '../../src/hooks/deliveries/usePrivacy';

export default function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const states = usePrivacy();
  const cards = (...topics: PrivacyTopic[]): ReactNode =>
    topics.map((topic) => <PrivacyTopicCard key={topic} topic={topic} state={states[topic]} />);
  return (
    <Screen width="columns">
      <Card title={t('privacy.headline')} icon="shield-checkmark" tone="success">
        <Text>{t('privacy.summary')}</Text>
      </Card>
      <Columns first={cards('services', 'health', 'watch')} second={cards('sync', 'maps', 'files')} />
    </Screen>
  );
}
