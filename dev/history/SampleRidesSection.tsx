import { useState, type ReactNode } from 'react';
import { Button, ProgressBar, Row, Text } from '../../components/ui';
import { useAction } from '../../src/hooks/useAction';
import type { SectionProps } from '../panel/section';
import { loadSeason, type SeasonOptions } from '.';

const SIZES: { title: string; options: SeasonOptions }[] = [
  { title: 'Load a month', options: { weeks: 5 } },
  { title: 'Load a season', options: {} },
  { title: 'Load 30 rides', options: { rideCount: 30 } },
  { title: 'Load 3,000 rides', options: { rideCount: 3000 } },
];

export function SampleRidesSection({ app }: SectionProps): ReactNode {
  const [share, setShare] = useState(0);
  const [added, setAdded] = useState<number | null>(null);
  const load = useAction(async (options: SeasonOptions) => {
    setShare(0);
    setAdded(null);
    setAdded(await loadSeason(app, { ...options, onProgress: setShare }));
  });
  return (
    <>
      <Row gap="sm" wrap>
        {SIZES.map(({ title, options }) => (
          <Button
            key={title}
            variant="neutral"
            title={title}
            disabled={load.busy}
            onPress={() => load.run(options)}
          />
        ))}
      </Row>
      {load.busy && <ProgressBar share={share} label="Loading sample rides" />}
      {added !== null && (
        <Text variant="caption" tone="muted">
          Sample rides added: {added}
        </Text>
      )}
    </>
  );
}
