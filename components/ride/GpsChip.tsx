import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GpsQuality } from '../../src/domain/track/fix';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { Pill } from '../ui';

const LOOKS = {
  searching: { icon: 'locate-outline', tone: 'muted' },
  good: { icon: 'locate', tone: 'success' },
  weak: { icon: 'locate', tone: 'warning' },
  lost: { icon: 'warning', tone: 'danger' },
} as const;

export function GpsChip({ quality }: { quality: GpsQuality }): ReactNode {
  const { t } = useTranslation();
  return <Pill title={t(`ride.gps.${quality}`)} {...LOOKS[quality]} />;
}

export function LiveGpsChip(): ReactNode {
  // A recovered ride leaves the receiver off until it is resumed.
  const quality = useLiveRide((ride) => (ride?.isRecovered ? undefined : ride?.outdoor?.gps));
  return quality && <GpsChip quality={quality} />;
}
