import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SegmentedControl, SwitchRow, Text } from '../../components/ui';
import type { DeviceKind } from '../../src/domain/records/ride';
import { i18n } from '../../src/i18n';
import { DEVICE_KIND_KEY } from '../devPorts';
import type { SectionProps } from './section';

const SPEEDS = [0, 1, 5, 20, 100].map((value) => ({ value, title: value === 0 ? 'Hold' : `${value}×` }));
const KINDS = (['phone', 'tablet', 'desktop', 'tv'] as const).map((value) => ({
  value,
  title: i18n.t(`deviceKinds.${value}`),
}));

export function SystemSection({ app, controls: { clock, airplaneMode, cues } }: SectionProps): ReactNode {
  const speed = useStore(clock.pace, (pace) => pace.speed);
  const { isOn } = useStore(airplaneMode);
  const { played } = useStore(cues);

  async function playDevice(kind: DeviceKind): Promise<void> {
    await app.ports.settings.set(DEVICE_KIND_KEY, kind);
    await reloadAppAsync();
  }

  return (
    <>
      <Text variant="control">Clock speed</Text>
      <SegmentedControl
        label="Clock speed"
        choices={SPEEDS}
        value={speed}
        onChange={(chosen) => clock.pace.setState({ speed: chosen })}
      />
      <Text variant="control">This device</Text>
      <SegmentedControl<DeviceKind>
        label="This device"
        choices={KINDS}
        value={app.ports.device.kind}
        onChange={playDevice}
      />
      <SwitchRow
        title="Airplane mode"
        value={isOn}
        onChange={(chosen) => airplaneMode.setState({ isOn: chosen })}
      />
      <Text variant="caption" tone="muted">
        Last sounds and haptics: {played.slice(-6).join(', ') || 'none'}
      </Text>
    </>
  );
}
