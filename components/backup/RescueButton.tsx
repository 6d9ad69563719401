import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRescue } from '../../src/hooks/backup/useRescue';
import type { Ports } from '../../src/ports';
import { Refusal } from '../../src/utils/refusal';
import { Banner, Button, Text } from '../ui';

export function RescueButton({ ports, error }: { ports: Ports | Promise<Ports>; error: unknown }): ReactNode {
  const { t } = useTranslation();
  const { run, busy, problem } = useRescue(ports);
  // A full disk or a newer release's database holds rides that an older backup would hide.
  if (error instanceof Refusal && error.key !== 'errors.databaseUnreadable') return null;
  return (
    <>
      <Button variant="outline" icon="archive" title={t('backup.restore')} busy={busy} onPress={run} />
      <Text variant="caption" tone="muted" centered>
        {t('backup.rescueHint')}
      </Text>
      {problem !== null && <Banner kind="error" title={problem} />}
    </>
  );
}
