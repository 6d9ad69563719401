import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RestoreControls } from '../components/backup/RestoreControls';
import { LinkSheet } from '../components/devices/LinkSheet';
import { RiderFields } from '../components/rider/RiderFields';
import { UnitsControl } from '../components/rider/UnitsControl';
import { Wordmark } from '../components/rider/Wordmark';
import { Button, Card, EmptyState, ProgressBar, Screen, Stack } from '../components/ui';
import { useRestore } from '../src/hooks/backup/useRestore';
import { useOnboarding } from '../src/hooks/rider/useOnboarding';
import { useDevice } from '../src/hooks/useDevice';

const PERMISSION_LOOKS = {
  bluetooth: { icon: 'bluetooth', tone: 'primary' },
  health: { icon: 'heart', tone: 'heart' },
} as const;

export default function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { form, step, stepNumber, stepCount, advance } = useOnboarding();
  const restore = useRestore();
  const { hasFiles } = useDevice();
  const [isLinking, setLinking] = useState(false);
  const continueButton = (
    <Button
      title={t('common.continue')}
      busy={advance.busy}
      disabled={restore.work !== null}
      onPress={() => advance.run({ askPermission: true })}
    />
  );
  return (
    <Screen width="form" bare>
      <Wordmark />
      {stepCount > 1 && (
        <ProgressBar
          share={stepNumber / stepCount}
          label={t('onboarding.step', { step: stepNumber, total: stepCount })}
        />
      )}
      {step === 'rider' ? (
        <Card icon="person" tone="profile" title={t('onboarding.aboutYou')}>
          <UnitsControl />
          <RiderFields form={form} ftpHint={t('rider.ftpOptionalHint')} />
          {continueButton}
        </Card>
      ) : (
        <EmptyState
          {...PERMISSION_LOOKS[step]}
          title={t(`onboarding.${step}.title`)}
          message={t(`onboarding.${step}.body`)}
        >
          {continueButton}
          <Button
            variant="neutral"
            title={t('common.skip')}
            onPress={() => advance.run({ askPermission: false })}
          />
        </EmptyState>
      )}
      {step === 'rider' && (
        <Stack gap="sm">
          <Button
            variant="neutral"
            icon="link"
            title={t('sync.fromOnboarding')}
            onPress={() => setLinking(true)}
          />
          {hasFiles && <RestoreControls restore={restore} variant="neutral" />}
        </Stack>
      )}
      {isLinking && <LinkSheet as="joiner" onClose={() => setLinking(false)} />}
    </Screen>
  );
}
