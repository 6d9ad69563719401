import { render } from '@testing-library/react-native';
import { AppScreens } from '../../app/_layout';
import { Shell } from '../../components/shell/Shell';
import { launch } from '../../src/store/launchStore';
import type { TestDevice } from './testDevice';

/** Mounts the real screens over a test device, under jest-expo's iOS or Android preset. */
export function renderApp({ app }: TestDevice): void {
  render(
    <Shell launch={launch(async () => app)}>
      <AppScreens />
    </Shell>,
  );
}
