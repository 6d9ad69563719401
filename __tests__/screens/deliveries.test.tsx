import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';
import { draftOf, ridden } from '../../dev/testing/ridden';
import { startTestDevice } from '../../dev/testing/testDevice';

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('a rider renews a subscription, allows health access and reads what leaves the device', async () => {
  const device = await startTestDevice();
  device.controls.deliveries.subscription.setState({ state: 'expired' });
  renderApp(device);
  fireEvent.press(await screen.findByLabelText('Profile'));
  await screen.findByText('Expired');
  await press(/^Subscribe/);
  await screen.findByText('Active');

  await press(/Connected services/);
  expect(await screen.findAllByText('Not available')).toHaveLength(3);
  await press('Allow access, Health store');
  await screen.findByText('Connected');
  await press(/What leaves this device/);
  expect(await screen.findByText('In use')).toBeOnTheScreen();
});

test('a rider sends an imported ride to the health store from History', async () => {
  const device = await startTestDevice();
  await device.app.healthAccess.request();
  await device.app.rides.add(
    draftOf('2026-06-09T08:00:00Z', ridden([60, { powerW: 200 }]), { origin: 'imported' }),
  );
  renderApp(device);
  fireEvent.press(await screen.findByLabelText('History'));
  await press(/Test ride/);
  await press('Send, Health store');
  expect(await screen.findByText('It has this ride')).toBeOnTheScreen();
});
