import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SURFACES, type SurfaceSpan } from '../../src/domain/records/route';
import { metresBySurface } from '../../src/domain/route/surfaces';
import { SURFACE_COLORS } from '../../src/theme';
import { MixBar } from '../charts/Legend';

export function SurfaceMix({ surfaces }: { surfaces: readonly SurfaceSpan[] }): ReactNode {
  const { t } = useTranslation();
  const metres = metresBySurface(surfaces);
  return (
    <MixBar
      parts={SURFACES.map((surface) => ({
        title: t(`surfaces.${surface}`),
        color: SURFACE_COLORS[surface],
        amount: metres[surface],
      }))}
    />
  );
}
