import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAbility } from '../../src/hooks/rider/useAbility';
import { useDevice } from '../../src/hooks/useDevice';
import { useFormat } from '../../src/hooks/usePreferences';
import { Card, Divider, ListRow, Stack, Text } from '../ui';

const SECTIONS = {
  riding: [
    { screen: 'RiderSettings', title: 'rider.settingsTitle', icon: 'person', tone: 'profile' },
    { screen: 'Bikes', title: 'bikes.title', icon: 'bicycle', tone: 'route' },
    { screen: 'Sensors', title: 'bluetooth.title', icon: 'bluetooth', tone: 'primary' },
    { screen: 'Workouts', title: 'workouts.title', icon: 'stats-chart', tone: 'focus' },
    { screen: 'Availability', title: 'coach.availabilityTitle', icon: 'time', tone: 'plan' },
  ],
  data: [
    { screen: 'Services', title: 'deliveries.title', icon: 'cloud-upload', tone: 'speed' },
    { screen: 'Devices', title: 'sync.title', icon: 'sync', tone: 'block' },
    { screen: 'RideImport', title: 'rideFiles.title', icon: 'download', tone: 'plan', needsFiles: true },
    { screen: 'Backup', title: 'backup.title', icon: 'archive', tone: 'cadence' },
  ],
  app: [
    { screen: 'Display', title: 'profile.display', icon: 'contrast', tone: 'primary' },
    { screen: 'Privacy', title: 'deliveries.privacyTitle', icon: 'shield-checkmark', tone: 'success' },
  ],
} as const;

function useRiderSummary(): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const ability = useAbility().data;
  if (!ability) return undefined;
  const ftp = format.power(ability.ftpW).text;
  return t('profile.summary', {
    weight: format.weight(ability.rider.weightKg).text,
    ftp: ability.ftpEstimated ? t('profile.estimated', { ftp }) : ftp,
    maxHr: format.heartRate(ability.rider.maxHr).text,
  });
}

export function SettingsMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasFiles } = useDevice();
  const riderSummary = useRiderSummary();
  function detailOf(screen: (typeof SECTIONS)[keyof typeof SECTIONS][number]['screen']): string | undefined {
    if (screen === 'RiderSettings') return riderSummary;
    return t(screen === 'Backup' && !hasFiles ? 'profile.eraseOnly' : `profile.details.${screen}`);
  }
  return (['riding', 'data', 'app'] as const).map((section) => (
    <Stack key={section} gap="sm">
      <Text variant="label" tone="muted" role="heading" aria-level={2}>
        {t(`profile.${section}`)}
      </Text>
      <Card>
        {SECTIONS[section]
          .filter((row) => hasFiles || !('needsFiles' in row))
          .map(({ screen, title, icon, tone }, index) => (
            <Fragment key={screen}>
              {index > 0 && <Divider />}
              <ListRow
                icon={icon}
                tone={tone}
                title={t(title)}
                detail={detailOf(screen)}
                onPress={() => navigation.navigate(screen)}
              />
            </Fragment>
          ))}
      </Card>
    </Stack>
  ));
}
