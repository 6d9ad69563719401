import type { ReactNode } from 'react';
import { Stack, Text } from '../ui';

/** A group of choices under its name. */
export function Setting({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Stack gap="sm">
      <Text variant="control">{title}</Text>
      {children}
      {hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
