/** Where each of Coggan's seven power zones ends, as a share of FTP. The last has no end. */
export const POWER_ZONE_TOPS = [0.55, 0.75, 0.9, 1.05, 1.2, 1.5] as const;

/** Where heart-rate zones 2 to 5 begin, as a share of max HR. */
export const HR_ZONE_FLOORS = [0.6, 0.7, 0.8, 0.9] as const;

/** Zero-based: 0 is Z1. */
export function powerZoneOf(watts: number, ftpW: number): number {
  let zone = 0;
  while (zone < POWER_ZONE_TOPS.length && watts / ftpW > POWER_ZONE_TOPS[zone]) zone++;
  return zone;
}

/** Zero-based: 0 is Z1. */
export function hrZoneOf(bpm: number, maxHr: number): number {
  let zone = 0;
  while (zone < HR_ZONE_FLOORS.length && bpm / maxHr >= HR_ZONE_FLOORS[zone]) zone++;
  return zone;
}

/** Tanaka's estimate, for a rider who has never measured their own. */
export const maxHrForAge = (years: number): number => Math.round(208 - 0.7 * years);
