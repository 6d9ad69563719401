import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import { Shell } from '../../components/shell/Shell';
import { startTestDevice } from '../../dev/testing/testDevice';
import { launch } from '../../src/store/launchStore';
import { WatchScreens } from '../../watch/screens/WatchScreens';

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    await setImmediate();
  });
}

test('a new watch records with no onboarding, and its button unlocks Wet Mode where it has no crown', async () => {
  const { app, clock, controls } = await startTestDevice({ kind: 'watch', rider: null });
  controls.watch.wrist.setState({ hasCrown: false, heartRateBpm: 150 });
  render(
    <Shell launch={launch(async () => app)}>
      <WatchScreens />
    </Shell>,
  );
  await press('Start');
  await press('Controls');
  await press('Wet Mode');
  await act(() => clock.advance(10_000));
  expect(screen.getByLabelText('Speed 25.2 km/h')).toBeOnTheScreen();
  expect(screen.getByText('Press button ×3')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();

  for (let presses = 0; presses < 3; presses++) act(controls.watch.pressButton);
  await press('Controls');
  await press('End');
  expect(await screen.findByLabelText('Avg HR 150 bpm')).toBeOnTheScreen();
  await press('Save');
  expect(await screen.findByText('1 ride waiting for your phone')).toBeOnTheScreen();
});
