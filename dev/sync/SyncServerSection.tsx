import { useEffect, useState, type ReactNode } from 'react';
import { SegmentedControl, SwitchRow, Text } from '../../components/ui';
import type { SectionProps } from '../panel/section';
import { switchesSchema, type Switches } from './switches';

const SLOW_MS = 5000;
const FAULTS = [
  { value: 'none', title: 'Up' },
  { value: 'offline', title: 'Offline' },
  { value: 'unauthorized', title: '401' },
  { value: 'rate_limited', title: '429' },
  { value: 'unavailable', title: '503' },
] as const;

export function SyncServerSection({ app: { report }, controls: { sync } }: SectionProps): ReactNode {
  const [switches, setSwitches] = useState(() => switchesSchema.parse({}));
  const change = (changes: Partial<Switches>): Promise<void> =>
    sync.setSwitches(changes).then(setSwitches, report);
  useEffect(() => void sync.setSwitches({}).then(setSwitches, report), [sync, report]);
  return (
    <>
      <Text variant="control">Sync server</Text>
      <SegmentedControl
        label="Sync server"
        choices={FAULTS}
        value={switches.fault}
        onChange={(fault) => change({ fault })}
      />
      <SwitchRow
        title="Slow sync server"
        value={switches.delayMs > 0}
        onChange={(isSlow) => change({ delayMs: isSlow ? SLOW_MS : 0 })}
      />
    </>
  );
}
