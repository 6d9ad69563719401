import { Fragment, type ReactNode } from 'react';
import { Divider, Sheet, Text } from '../../components/ui';
import { TrainerSection } from '../bluetooth/TrainerSection';
import { ServicesSection } from '../deliveries/ServicesSection';
import { SampleRidesSection } from '../history/SampleRidesSection';
import { GpsSection } from '../recording/GpsSection';
import { SampleRoutesSection } from '../routes/SampleRoutesSection';
import { SyncServerSection } from '../sync/SyncServerSection';
import { WatchSection } from '../watch/WatchSection';
import type { SectionProps } from './section';
import { SystemSection } from './SystemSection';

const SECTIONS = {
  'Sample routes': SampleRoutesSection,
  'Sample rides': SampleRidesSection,
  System: SystemSection,
  'Trainer and sensors': TrainerSection,
  GPS: GpsSection,
  Services: ServicesSection,
  Sync: SyncServerSection,
  Watch: WatchSection,
};

export function DevPanel({ onClose, ...props }: SectionProps & { onClose(): void }): ReactNode {
  return (
    <Sheet title="Dev panel" onClose={onClose}>
      {Object.entries(SECTIONS).map(([title, Section]) => (
        <Fragment key={title}>
          <Divider />
          <Text variant="label" tone="primary" role="heading" aria-level={3}>
            {title}
          </Text>
          <Section {...props} />
        </Fragment>
      ))}
    </Sheet>
  );
}
