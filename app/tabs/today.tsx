import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StartButtons } from '../../components/today/StartButtons';
import { Card, Screen, Text } from '../../components/ui';
import { useDevice } from '../../src/hooks/useDevice';

export default function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasFiles } = useDevice();
  return (
    <Screen>
      <Card icon="bicycle" title={t('today.calibrateTitle')}>
        <Text tone="muted">{t('today.calibrateBody')}</Text>
        <StartButtons
          onStart={(kind) => navigation.navigate(kind === 'indoor' ? 'IndoorSetup' : 'OutdoorSetup')}
        />
      </Card>
      {hasFiles && (
        <Card
          icon="download"
          tone="plan"
          title={t('today.importTitle')}
          subtitle={t('today.importBody')}
          label={t('today.importTitle')}
          onPress={() => navigation.navigate('RideImport')}
        />
      )}
    </Screen>
  );
}
