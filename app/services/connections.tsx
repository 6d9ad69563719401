import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthStoreCard, ServiceCard } from '../../components/deliveries/OutletCards';
import { Button, Card, Columns, ListRow, Loaded, Screen, Text } from '../../components/ui';
import { useOutlets } from '../../src/hooks/deliveries/useOutlets';
import { useDevice } from '../../src/hooks/useDevice';
import type { ScreenProps } from '../../src/types/navigation';

export default function ServicesScreen({ navigation }: ScreenProps<'Services'>): ReactNode {
  const { t } = useTranslation();
  const { hasFiles } = useDevice();
  return (
    <Screen width="columns">
      <Text tone="muted">{t('connections.intro')}</Text>
      <Loaded from={useOutlets()}>
        {(outlets) => (
          <Columns
            first={outlets.map(
              (outlet) =>
                outlet.destination !== 'health' && (
                  <ServiceCard key={outlet.destination} id={outlet.destination} outlet={outlet} />
                ),
            )}
            second={
              <>
                {hasFiles && (
                  <Card title={t('connections.exportTitle')} icon="document-text">
                    <Text tone="muted">{t('connections.exportBody')}</Text>
                    <Button
                      variant="neutral"
                      title={t('connections.openHistory')}
                      onPress={() => navigation.popTo('Tabs', { screen: 'History' })}
                    />
                  </Card>
                )}
                {outlets.map(
                  (outlet) =>
                    outlet.destination === 'health' && (
                      <HealthStoreCard key={outlet.destination} outlet={outlet} />
                    ),
                )}
                <Card>
                  <ListRow
                    icon="shield-checkmark"
                    tone="success"
                    title={t('connections.privacyLink')}
                    onPress={() => navigation.navigate('Privacy')}
                  />
                </Card>
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
