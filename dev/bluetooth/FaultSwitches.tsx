import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Setting } from '../../components/sensors/Setting';
import { Button, ChipGroup, type Choice } from '../../components/ui';
import { FTMS_STATUS } from '../../src/domain/bluetooth/ftms';
import type { BluetoothControls } from '.';
import { QUIRKS, type Quirk } from './quirks';
import type { HardwareSwitches } from './switches';

const FTMS_CHOICES = [
  { value: 'default', title: 'As the model has it' },
  { value: 'works', title: 'Works' },
  { value: 'unlisted', title: 'Not listed' },
  { value: 'rejected', title: 'Rejected' },
  { value: 'fails', title: 'Fails' },
] as const;
const FAULT_CHOICES = [
  { value: 'none', title: 'Obeyed' },
  { value: 'refused', title: 'Refused' },
  { value: 'ignored', title: 'Ignored' },
  { value: 'writeError', title: 'Write error' },
  { value: 'heldElsewhere', title: 'Another app has control' },
] as const;
const DELAY_CHOICES = [0, 500, 2000, 5000].map((value) => ({ value, title: `${value / 1000} s` }));
const METER_CHOICES = [0.9, 1, 1.1].map((value) => ({ value, title: `${value} × the trainer` }));
const QUIRK_CHOICES = [
  { value: null, title: 'None' },
  ...Object.entries(QUIRKS).map(([quirk, { title }]) => ({ value: quirk as Quirk, title })),
];

export function FaultSwitches({ hardware, endControl }: BluetoothControls): ReactNode {
  const switches = useStore(hardware);

  function change(changes: Partial<HardwareSwitches>): void {
    hardware.setState({ ...changes, ...(changes.quirk && { model: QUIRKS[changes.quirk].model }) });
  }

  const group = <Name extends keyof HardwareSwitches>(
    name: Name,
    title: string,
    choices: readonly Choice<HardwareSwitches[Name]>[],
  ): ReactNode => (
    <Setting title={title}>
      <ChipGroup
        label={title}
        choices={choices}
        value={switches[name]}
        onChange={(value) => change({ [name]: value })}
      />
    </Setting>
  );

  return (
    <>
      {group('ftmsSimulation', 'Simulation over FTMS', FTMS_CHOICES)}
      {group('fault', 'Commands', FAULT_CHOICES)}
      {group('replyDelayMs', 'Reply delay', DELAY_CHOICES)}
      {group('meterRatio', 'Power meter reads', METER_CHOICES)}
      <Button
        variant="neutral"
        title="Take FTMS control away"
        onPress={() => endControl(FTMS_STATUS.controlLost)}
      />
      {group('quirk', 'Quirk', QUIRK_CHOICES)}
    </>
  );
}
