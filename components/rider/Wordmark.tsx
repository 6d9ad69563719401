import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../ui';

export function Wordmark(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Image source={require('../../assets/images/mark.png')} style={styles.mark} aria-hidden />
      <Stack gap="none" grow>
        <Text variant="stat" role="heading">
          {t('common.appName')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('onboarding.tagline')}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ mark: { width: 64, height: 64 } });
