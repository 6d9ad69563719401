import type { ReactNode } from 'react';
import { IconButton, Row, Stack, Text } from '../ui';

interface Step {
  label: string;
  /** False at that end of the chart. */
  isPossible: boolean;
}

interface CursorStepperProps {
  title: string;
  detail?: string;
  back: Step;
  forward: Step;
  onStep(direction: -1 | 1): void;
}

/** Names what a chart's cursor is on, and moves it for those who cannot drag. */
export function CursorStepper({ title, detail, back, forward, onStep }: CursorStepperProps): ReactNode {
  return (
    <Row gap="none">
      <Stack gap="none" grow aria-live="polite">
        <Text variant="heading">{title}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <IconButton
        icon="chevron-back"
        label={back.label}
        disabled={!back.isPossible}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={forward.label}
        disabled={!forward.isPossible}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
