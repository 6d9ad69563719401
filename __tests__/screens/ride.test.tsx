import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { gpxFileOf, road } from '../../dev/routes/roads';
import { renderApp } from '../../dev/testing/renderApp';
import { startTestDevice } from '../../dev/testing/testDevice';

let device;
beforeEach(async () => {
  device = await startTestDevice();
});

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await act(() => device.clock.advance(0));
}

test('an outdoor ride goes from setup through a lap to History', async () => {
  renderApp(device);
  await press('Start outdoor');
  fireEvent.press(await screen.findByRole('radio', { name: 'Enduro' }));
  await press('Start ride');
  await screen.findByLabelText('Liaison 1 0:00');
  await act(() => device.clock.advance(10_000));
  expect(screen.getByLabelText('Speed 25.2 km/h')).toBeOnTheScreen();
  await press('Lap');
  expect(screen.getByText(/^Liaison 1 · 0:10/)).toBeOnTheScreen();
  await press('End');
  await press('End ride');
  expect(await screen.findByLabelText('Duration 0:10')).toBeOnTheScreen();
  const { id } = device.app.recording.snapshot().setup;
  await press('Save');
  await screen.findByText('Ride saved');
  await waitFor(async () =>
    expect((await device.app.rides.get(id)).laps).toMatchObject([{ label: 'liaison' }]),
  );
});

test('an indoor ride that was killed is offered at launch, and resumes on its route', async () => {
  const route = await device.app.routes.importFile(
    gpxFileOf('Setts', road([{ lengthM: 900, surface: 'cobbles' }])),
  );
  await device.controls.bluetooth.pair('trainer');
  await device.app.recording.start({ kind: 'indoor', routeId: route.id });
  await device.clock.advance(20_000);
  await device.relaunch(600_000);
  renderApp(device);
  await screen.findByText('Ride recovered');
  await press('Resume');
  expect(await screen.findByLabelText('Surface Cobbles')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('with location denied, Start is disabled and settings are one tap away', async () => {
  const openSettings = (device.app.ports.device.openSettings = jest.fn());
  device.controls.recording.permission.store.setState({ state: 'denied' });
  renderApp(device);
  await press('Start outdoor');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Start ride' })).toBeDisabled();
});
