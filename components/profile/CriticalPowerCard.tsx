import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CriticalPower } from '../../src/domain/metrics/riderProfile';
import type { Action } from '../../src/hooks/useAction';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { RADIUS, SPACE, tint } from '../../src/theme';
import { Button, Card, Stack, StatGrid, StatTile, TermButton, Text } from '../ui';

function MissingEfforts({
  effortsS,
  startTest,
}: {
  effortsS: number[];
  startTest: Action<[number[]]>;
}): ReactNode {
  const { t } = useTranslation();
  const [first, second] = effortsS.map(useFormat().duration);
  return (
    <>
      <Stack gap="xs" style={useStyles().panel}>
        <Text variant="title">{t('fitness.needData')}</Text>
        <Text tone="muted">
          {t(second ? 'fitness.missingEfforts' : 'fitness.missingEffort', { first, second })}
        </Text>
      </Stack>
      <Button
        variant="outline"
        title={t('fitness.rideTest')}
        busy={startTest.busy}
        onPress={() => startTest.run(effortsS)}
      />
    </>
  );
}

export function CriticalPowerCard({
  criticalPower,
  startTest,
}: {
  criticalPower: CriticalPower;
  startTest: Action<[number[]]>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  return (
    <Card
      icon="battery-charging"
      title={t('fitness.cpTitle')}
      accessory={!criticalPower.known && <TermButton term="cp" />}
    >
      {criticalPower.known ? (
        <>
          <Stack style={styles.panel}>
            <StatGrid columns={2}>
              <StatTile term="cp" size="hero" tone="primary" {...format.power(criticalPower.cpW)} />
              <StatTile
                term="wPrime"
                size="hero"
                tone="primary"
                {...format.energy(criticalPower.wPrimeJ / 1000, 1)}
              />
            </StatGrid>
          </Stack>
          <Text variant="caption" tone="muted">
            {t('fitness.cpBasis')}
          </Text>
        </>
      ) : (
        <MissingEfforts effortsS={criticalPower.missingEffortsS} startTest={startTest} />
      )}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: { padding: SPACE.md, borderRadius: RADIUS.button, backgroundColor: tint(palette.primary, 0.1) },
}));
