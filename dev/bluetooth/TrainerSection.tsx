import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Setting } from '../../components/sensors/Setting';
import { Button, SegmentedControl, Stack, SwitchRow, Text } from '../../components/ui';
import { PermissionSwitch, type SectionProps } from '../panel/section';
import type { BluetoothControls } from '.';
import { FaultSwitches } from './FaultSwitches';
import type { TrainerModel } from './switches';

const FIXED_FIGURES = [
  { figure: 'powerW', title: 'Rider power', values: [0, 100, 200, 300, 500] },
  { figure: 'cadenceRpm', title: 'Rider cadence', values: [0, 40, 70, 90, 110] },
  { figure: 'heartRateBpm', title: 'Rider heart rate', values: [110, 130, 150, 170, 190] },
] as const;
const MODELS = [
  { value: 'ftms', title: 'FTMS' },
  { value: 'kickr', title: 'Wahoo KICKR' },
  { value: 'neo', title: 'Tacx NEO' },
] as const;
const POWER_SWITCHES = [
  ['trainer', 'Trainer on'],
  ['strap', 'Strap on'],
  ['powerMeter', 'Power meter on'],
  ['speedCadence', 'Speed and cadence sensor on'],
  ['radio', 'Bluetooth on'],
] as const;
const SHOWN_WRITES = 8;

function WriteLog({ writes }: Pick<BluetoothControls, 'writes'>): ReactNode {
  const { log } = useStore(writes);
  return (
    <Setting
      title="Write log, newest first"
      hint={log.length === 0 ? 'Nothing has been sent yet.' : undefined}
    >
      {log
        .slice(-SHOWN_WRITES)
        .reverse()
        .map(({ atMs, hex, words }, index) => (
          <Stack key={index} gap="none">
            <Text>{words}</Text>
            <Text variant="caption" tone="muted">
              {new Date(atMs).toTimeString().slice(0, 8)} · {hex}
            </Text>
          </Stack>
        ))}
    </Setting>
  );
}

export function TrainerSection({ controls: { bluetooth } }: SectionProps): ReactNode {
  const rider = useStore(bluetooth.rider);
  const switchedOn = useStore(bluetooth.switchedOn);
  const { model } = useStore(bluetooth.hardware);
  const [showsFaults, setShowsFaults] = useState(false);
  return (
    <>
      {FIXED_FIGURES.map(({ figure, title, values }) => (
        <Setting key={figure} title={title}>
          <SegmentedControl<number | null>
            label={title}
            choices={[null, ...values].map((value) => ({ value, title: String(value ?? 'Auto') }))}
            value={rider[figure]}
            onChange={(value) => bluetooth.rider.setState({ [figure]: value })}
          />
        </Setting>
      ))}
      <Setting title="Trainer model" hint="Each is a device of its own, so pair it after switching.">
        <SegmentedControl<TrainerModel>
          label="Trainer model"
          choices={MODELS}
          value={model}
          onChange={(chosen) => bluetooth.hardware.setState({ model: chosen, quirk: null })}
        />
      </Setting>
      <Stack gap="none">
        {POWER_SWITCHES.map(([name, title]) => (
          <SwitchRow
            key={name}
            title={title}
            value={switchedOn[name]}
            onChange={(isOn) => bluetooth.switchedOn.setState({ [name]: isOn })}
          />
        ))}
        <PermissionSwitch name="Bluetooth" permission={bluetooth.permission} />
      </Stack>
      <WriteLog writes={bluetooth.writes} />
      <Button
        variant="neutral"
        title={showsFaults ? 'Hide quirks and faults' : 'Show quirks and faults'}
        onPress={() => setShowsFaults(!showsFaults)}
      />
      {showsFaults && <FaultSwitches {...bluetooth} />}
    </>
  );
}
