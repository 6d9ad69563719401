import { act, fireEvent, screen } from '@testing-library/react-native';
import { createInProcessStandIn } from '../../dev/sync/standIn';
import { reachStep, startSyncDevice, syncAll } from '../../dev/sync/testGroup';
import { addRide } from '../../dev/sync/testRecords';
import { renderApp } from '../../dev/testing/renderApp';

async function press(name) {
  const control = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(control));
}

test('a TV is linked with its remote’s arrows alone, and brings back a ride that the phone deleted', async () => {
  const server = createInProcessStandIn();
  const phone = await startSyncDevice(server);
  const tv = await startSyncDevice(server, { kind: 'tv' });
  await addRide(phone, 1);
  void phone.app.linking.showCode();
  const { code } = await reachStep(phone, 'showCode');

  renderApp(tv);
  fireEvent.press(await screen.findByLabelText('Profile'));
  for (const name of [/Devices/, 'Enter a code', '7', 'Delete last digit', ...code, 'Continue'])
    await press(name);
  await act(async () => {
    await reachStep(phone, 'typeNumber');
    await reachStep(tv, 'showNumber');
  });
  phone.app.linking.typeNumber(
    screen.getByLabelText(/^Confirmation number \d/).props['aria-label'].replace(/\D/g, ''),
  );
  await reachStep(phone, 'linked');
  await act(() => reachStep(tv, 'confirmLinked'));
  await press('Yes, it says Linked');
  await press('Done');

  await act(async () => {
    await syncAll(tv, phone);
    await phone.app.rides.remove('ride-1');
    await syncAll(phone, tv);
  });
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  await press('Restore Ride 1');
  expect(await screen.findByText('Nothing to bring back.')).toBeOnTheScreen();
});
