import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { renderApp } from '../../dev/testing/renderApp';
import { startTestDevice } from '../../dev/testing/testDevice';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a question over a sheet keeps what was typed, shares its modal on iOS, and closes with it', async () => {
  renderApp(await startTestDevice());
  fireEvent.press(await screen.findByLabelText('Profile'));
  await press(/Bikes/);
  await press('Add bike');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Tandem');
  await press('Close');
  await press('Keep editing');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tandem');

  await press('Close');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await press('Discard');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});
