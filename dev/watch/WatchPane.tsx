import { use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, SegmentedControl, SwitchRow, Text } from '../../components/ui';
import { themedStyles } from '../../src/hooks/usePalette';
import { SPACE } from '../../src/theme';
import { PermissionSwitch, type SectionProps } from '../panel/section';
import { GpsSection } from '../recording/GpsSection';
import { WatchCase } from './WatchCase';

const DIAMETERS = [
  { value: 192, title: 'Small' },
  { value: 240, title: 'Large' },
];

/** The watch, above the switches of its own stand-ins. */
export function WatchPane({ app, controls, isBeside }: SectionProps & { isBeside: boolean }): ReactNode {
  const styles = useStyles();
  const { view, link } = controls.companion;
  const watch = use(controls.companion.watch());
  const { wrist, heartRatePermission } = watch.controls.watch;
  const { diameter } = useStore(view);
  const { isInContact, losesNextReceipt } = useStore(link);
  return (
    <View style={[styles.pane, isBeside ? styles.beside : styles.below]}>
      <WatchCase watch={watch} diameter={diameter} />
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="caption" tone="muted" centered>
          The mouse wheel turns the crown.
        </Text>
        <SwitchRow
          title="Phone contact"
          value={isInContact}
          onChange={(isOn) => link.setState({ isInContact: isOn })}
        />
        <SwitchRow
          title="Lose the next acknowledgement"
          value={losesNextReceipt}
          onChange={(isOn) => link.setState({ losesNextReceipt: isOn })}
        />
        <SwitchRow
          title="Has a crown"
          value={useStore(wrist).hasCrown}
          onChange={(hasCrown) => wrist.setState({ hasCrown })}
        />
        <SegmentedControl
          label="Watch size"
          choices={DIAMETERS}
          value={diameter}
          onChange={(chosen) => view.setState({ diameter: chosen })}
        />
        <Button variant="neutral" title="Restart the watch app" onPress={() => watch.launched.restart()} />
        <GpsSection app={app} controls={{ ...controls, ...watch.controls }} />
        <PermissionSwitch name="heart rate" permission={heartRatePermission} />
        <PermissionSwitch name="Bluetooth" permission={watch.controls.bluetooth.permission} />
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pane: { paddingTop: SPACE.sm, gap: SPACE.sm, borderColor: palette.border },
  beside: { width: 380, borderLeftWidth: 1 },
  below: { height: 400, borderTopWidth: 1 },
  content: { gap: SPACE.sm, padding: SPACE.md, paddingTop: 0 },
}));
