import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';
import { startTestDevice } from '../../dev/testing/testDevice';

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('a rider who skipped the permission pairs a trainer from the settings, and wins it back from another app', async () => {
  const device = await startTestDevice();
  device.controls.bluetooth.rider.setState({ powerW: 215 });
  renderApp(device);
  fireEvent.press(await screen.findByLabelText('Profile'));
  await press(/Trainer and sensors/);
  await press('Pair devices');
  await press('Pair Smart Trainer Sim');
  await press('Done');
  expect(await screen.findByLabelText(/^Smart Trainer Sim, Connected, FTMS, 215\sW/)).toBeOnTheScreen();

  const warning = 'Another app may be controlling the trainer';
  await act(async () => [0xff, 0xff].forEach(device.controls.bluetooth.endControl));
  expect(screen.getByText(warning)).toBeOnTheScreen();
  await press('Retry control');
  expect(screen.queryByText(warning)).toBeNull();
});
