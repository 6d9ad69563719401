import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../src/hooks/useDevice';
import { Button, EmptyState } from '../ui';

export function NoRidesCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasFiles } = useDevice();
  return (
    <EmptyState
      icon="time"
      title={t('history.emptyTitle')}
      message={hasFiles ? `${t('history.emptyBody')} ${t('history.importHint')}` : t('history.emptyBody')}
    >
      {hasFiles && (
        <Button
          icon="download"
          title={t('history.importRides')}
          onPress={() => navigation.navigate('RideImport')}
        />
      )}
      <Button
        variant="outline"
        icon="flash"
        title={t('history.startRiding')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
      />
    </EmptyState>
  );
}
