import { useEffect, useState } from 'react';
import type { LocalDate } from '../utils/localDate';
import { useApp } from './useApp';

const MIDNIGHT_CHECK_MS = 30_000;

/** Today's date, which rolls over at midnight and after a change of zone. */
export function useToday(): LocalDate {
  const { today, ports } = useApp();
  const [date, setDate] = useState(today);
  useEffect(() => {
    const check = (): void => setDate(today());
    const stops = [ports.clock.every(MIDNIGHT_CHECK_MS, check), ports.device.onForegroundChange(check)];
    return () => stops.forEach((stop) => stop());
  }, [ports, today]);
  return date;
}
