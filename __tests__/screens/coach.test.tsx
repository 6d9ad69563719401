import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';
import { draftOf, ridden } from '../../dev/testing/ridden';
import { startTestDevice } from '../../dev/testing/testDevice';

test('a rider swaps today’s session, then adds a race that tapers the plan', async () => {
  const device = await startTestDevice({ now: '2027-03-04T08:00Z' });
  await device.app.rides.add(draftOf('2027-03-02T09:00Z', ridden([2400, { powerW: 170 }])));
  renderApp(device);

  fireEvent.press(await screen.findByLabelText('Swap'));
  fireEvent.press(await screen.findByText('Recovery spin'));
  expect(await screen.findByText(/^You swapped to this/)).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Plan'));
  fireEvent.press(await screen.findByLabelText('Add race or trip'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Spring Classic');
  fireEvent.press(screen.getByLabelText(/^Start date/));
  fireEvent.press(await screen.findByLabelText('Sun 14 Mar 2027'));
  fireEvent.press(screen.getByLabelText('Save'));
  expect(await screen.findByLabelText(/^Week of 8 Mar, Taper, .*Spring Classic$/)).toBeOnTheScreen();
});
