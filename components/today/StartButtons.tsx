import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '../../src/domain/records/ride';
import { useDevice } from '../../src/hooks/useDevice';
import { Button, Row, Stack } from '../ui';

interface StartButtonsProps {
  onStart(kind: Ride['kind']): unknown;
  /** For a day on which riding is not the advice. */
  quiet?: boolean;
  /** Shares the second row with "Start outdoor". */
  children?: ReactNode;
}

export function StartButtons({ onStart, quiet, children }: StartButtonsProps): ReactNode {
  const { t } = useTranslation();
  const indoor = { icon: 'play', title: t('today.startIndoor'), onPress: () => onStart('indoor') } as const;
  const outdoor = useDevice().kind !== 'tv' && (
    <Button
      grow
      variant={quiet ? 'neutral' : 'outline'}
      icon="navigate"
      title={t('today.startOutdoor')}
      onPress={() => onStart('outdoor')}
    />
  );
  return (
    <Stack gap="sm">
      {quiet ? (
        <Row gap="sm">
          <Button grow variant="neutral" {...indoor} />
          {outdoor}
        </Row>
      ) : (
        <Button variant="hero" {...indoor} />
      )}
      {children || (!quiet && outdoor) ? (
        <Row gap="sm">
          {!quiet && outdoor}
          {children}
        </Row>
      ) : null}
    </Stack>
  );
}
