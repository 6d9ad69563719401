import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';
import { startTestDevice } from '../../dev/testing/testDevice';

test('a new rider answers three questions, skips both permissions and reaches the tabs', async () => {
  const device = await startTestDevice({ rider: null });
  renderApp(device);
  fireEvent.changeText(await screen.findByLabelText('Weight'), '72,5');
  fireEvent.changeText(screen.getByLabelText('Max HR'), '185');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Skip' }));
  await screen.findByText('Connect your trainer');
  fireEvent.press(screen.getByRole('button', { name: 'Skip' }));

  fireEvent.press(await screen.findByLabelText('Profile'));
  expect(await screen.findByText(/72.5\skg · FTP 145\sW \(estimated\)/)).toBeOnTheScreen();
});
