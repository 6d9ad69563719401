import type { ReactNode } from 'react';
import type { Tone } from '../../src/theme';
import { ProgressBar, Row, Stack, Text } from '../ui';

interface ShareRowProps {
  title: string;
  detail: string;
  value: string;
  share: number;
  tone: Tone;
}

/** A named figure over a bar that compares it with its neighbours. */
export function ShareRow({ title, detail, value, share, tone }: ShareRowProps): ReactNode {
  return (
    <Stack gap="xs" accessible role="group" aria-label={`${title}, ${detail}: ${value}`}>
      <Row gap="sm">
        <Row gap="sm" grow>
          <Text variant="row" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" tone="muted" style={{ flexShrink: 0 }}>
            {detail}
          </Text>
        </Row>
        <Text variant="strong">{value}</Text>
      </Row>
      <ProgressBar share={share} label={title} tone={tone} />
    </Stack>
  );
}
