import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';
import { startTestDevice } from '../../dev/testing/testDevice';

test('a rider builds a workout, saves it and shares it as FIT', async () => {
  const device = await startTestDevice();
  renderApp(device);
  fireEvent.press(await screen.findByLabelText('Profile'));
  fireEvent.press(await screen.findByText('Workouts'));
  fireEvent.press(await screen.findByLabelText('Build workout'));
  fireEvent.press(await screen.findByLabelText('VO2 max'));
  fireEvent.press(screen.getByLabelText('Save workout'));
  fireEvent.press(await screen.findByLabelText('Export FIT'));

  expect(await screen.findByText('5 times')).toBeOnTheScreen();
  await screen.findByRole('button', { name: 'Export FIT', busy: false });
  expect(device.sharedFiles).toMatchObject([{ name: 'VO2 repeats 5x3 min.fit' }]);
});
