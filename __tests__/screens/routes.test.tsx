import { act, fireEvent, screen } from '@testing-library/react-native';
import { rowsOf, tcxRide } from '../../dev/routes/rideFiles';
import { gpxFileOf, road } from '../../dev/routes/roads';
import { fileOf } from '../../dev/testing/memoryPorts';
import { renderApp } from '../../dev/testing/renderApp';
import { ridden } from '../../dev/testing/ridden';
import { startTestDevice } from '../../dev/testing/testDevice';

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('a rider imports a route, previews it and marks its gravel', async () => {
  const device = await startTestDevice();
  device.filesToPick.push(gpxFileOf('Quarry Lane', road([{ lengthM: 2000, gradePct: 3 }])));
  renderApp(device);
  fireEvent.press(await screen.findByLabelText('Routes'));
  await press('Import GPX');
  await press(/Quarry Lane/);
  await press('Mark surface');
  expect(screen.getByLabelText('Gain 60 m')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('From'), '1,5');
  await press('Save');
  await screen.findByRole('button', { name: 'Undo' });
  expect(await screen.findByText('Gravel 25%')).toBeOnTheScreen();
});

test('a rider imports ride files and reads the report', async () => {
  const device = await startTestDevice();
  const ride = tcxRide('2026-06-01T09:00:00Z', rowsOf(ridden([60, { powerW: 200 }])));
  device.filesToPick.push(fileOf('ride.tcx', ride), fileOf('blank.fit', ''));
  renderApp(device);
  fireEvent.press(await screen.findByLabelText('Profile'));
  await press(/Import rides/);
  await press('Choose files');
  await screen.findByText('Import finished');
  expect(screen.getByLabelText('Added 1')).toBeOnTheScreen();
  expect(screen.getByText(/This file is empty/)).toBeOnTheScreen();
});
