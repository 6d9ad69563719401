import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';
import { startTestDevice } from '../../dev/testing/testDevice';

const press = (name, scope = screen) => fireEvent.press(scope.getByRole('button', { name }));

function pressKeys(field, keys) {
  const keypad = within(screen.getAllByLabelText(`Keypad for ${field}`).at(-1));
  for (const key of keys) press(key, keypad);
}

test('a remote fills in the numbers, and its focus shows on buttons and tabs', async () => {
  renderApp(await startTestDevice({ rider: null, kind: 'tv' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Keypad for Weight' }));
  pressKeys('Weight', ['7', '3', 'Delete last digit', '2', 'Decimal point', '5']);
  press('Not sure? Estimate it');
  pressKeys('Age', '40');
  press('Continue');
  fireEvent.press(await screen.findByRole('button', { name: 'Skip' }));

  for (const name of ['Start indoor', 'Profile']) {
    const control = await screen.findByLabelText(name);
    fireEvent(control, 'focus', {});
    expect(control).toHaveStyle({ outlineWidth: 3 });
    fireEvent(control, 'blur', {});
    expect(control).not.toHaveStyle({ outlineWidth: 3 });
  }
  fireEvent.press(screen.getByLabelText('Profile'));
  expect(await screen.findByText(/72.5\skg .* 180\sbpm/)).toBeOnTheScreen();
});
