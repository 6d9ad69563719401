import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SegmentedControl, SwitchRow, Text } from '../../components/ui';
import { PermissionSwitch, type SectionProps } from '../panel/section';
import type { Sky } from './receiver';

const SPEEDS = [1.4, 2.5, 5, 7, 12].map((value) => ({ value, title: String(value) }));
const SKY_CHOICES: { value: Sky; title: string }[] = [
  { value: 'perfect', title: 'None' },
  { value: 'open', title: 'Open sky' },
  { value: 'poor', title: 'Forest' },
];
const SWITCHES = [
  ['isStopped', 'Stop the rider'],
  ['isOutage', 'GPS outage'],
  ['isOffCourse', 'Ride off course'],
  ['hasBarometer', 'Barometer'],
  ['isSwitchedOn', 'Location services'],
] as const;

export function GpsSection({ controls }: SectionProps): ReactNode {
  const { gps, permission } = controls.recording;
  const switches = useStore(gps);
  return (
    <>
      <Text variant="control">GPS speed, m/s</Text>
      <SegmentedControl
        label="GPS speed"
        choices={SPEEDS}
        value={switches.speedMs}
        onChange={(speedMs) => gps.setState({ speedMs, isStopped: false })}
      />
      <Text variant="control">GPS noise</Text>
      <SegmentedControl
        label="GPS noise"
        choices={SKY_CHOICES}
        value={switches.sky}
        onChange={(sky) => gps.setState({ sky })}
      />
      {SWITCHES.map(([name, title]) => (
        <SwitchRow
          key={name}
          title={title}
          value={switches[name]}
          onChange={(isOn) => gps.setState({ [name]: isOn })}
        />
      ))}
      <PermissionSwitch name="location" permission={permission} />
    </>
  );
}
