import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasReadings } from '../../src/domain/activity/stretches';
import type { Ride } from '../../src/domain/records/ride';
import type { Samples } from '../../src/domain/samples';
import { useRideExport } from '../../src/hooks/rideFiles/useRideExport';
import { useDevice } from '../../src/hooks/useDevice';
import { Button, ListRow, Sheet } from '../ui';

interface ExportedRide {
  ride: Ride;
  samples: Samples;
}

function FormatSheet({ ride, samples, onClose }: ExportedRide & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { run, busy } = useRideExport(ride, samples);
  const hasTrack = hasReadings(samples, 'lat');
  return (
    <Sheet title={t('rideFiles.exportTitle')} onClose={onClose}>
      <ListRow
        icon="pulse"
        title={t('rideFiles.fit')}
        label={t('rideFiles.fit')}
        detail={t('rideFiles.fitHint')}
        disabled={busy}
        onPress={async () => (await run('fit')) && onClose()}
      />
      <ListRow
        icon="map"
        tone="route"
        title={t('rideFiles.gpx')}
        label={t('rideFiles.gpx')}
        detail={t(hasTrack ? 'rideFiles.gpxHint' : 'rideFiles.gpxNeedsTrack')}
        disabled={busy || !hasTrack}
        onPress={async () => (await run('gpx')) && onClose()}
      />
    </Sheet>
  );
}

/** Offers a ride as FIT or GPX. A device without files shows nothing. */
export function ExportRideButton({ grow, ...exported }: ExportedRide & { grow?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  if (!useDevice().hasFiles) return null;
  return (
    <>
      <Button
        variant="outline"
        icon="share-outline"
        grow={grow}
        title={t('rideFiles.export')}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && <FormatSheet {...exported} onClose={() => setChoosing(false)} />}
    </>
  );
}
