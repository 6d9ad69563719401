import type { ReactNode } from 'react';
import { Button } from '../../components/ui';
import type { SectionProps } from '../panel/section';
import { gpxFileOf } from './roads';
import { SAMPLE_ROUTES } from './sampleRoutes';

export function SampleRoutesSection({ app }: SectionProps): ReactNode {
  async function load(): Promise<void> {
    const present = new Set((await app.routes.list()).map(({ name }) => name));
    // The list shows the newest first.
    for (const { name, points } of [...SAMPLE_ROUTES].reverse()) {
      if (!present.has(name)) await app.routes.importFile(gpxFileOf(name, points()));
    }
    app.notify({ kind: 'success', title: 'The sample routes are in Routes' });
  }
  return (
    <Button
      variant="outline"
      icon="map"
      title="Load sample routes"
      onPress={() => load().catch(app.report)}
    />
  );
}
