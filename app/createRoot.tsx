import { Fragment, type ComponentType, type ReactNode } from 'react';
import { RescueButton } from '../components/backup/RescueButton';
import { Shell } from '../components/shell/Shell';
import { startApp, type App } from '../src/bootstrap';
import type { Ports } from '../src/ports';
import { launch, type Launch } from '../src/store/launchStore';
import { AppScreens } from './_layout';

/** Starts the app on the ports that an entry point hands in. `Frame` lets the entry wrap the screens. */
export function createRoot(
  ports: Ports | Promise<Ports>,
  Frame: ComponentType<{ children: ReactNode }> = Fragment,
): { Root: ComponentType; launched: Launch<App> } {
  const launched = launch(async (onWaiting) => startApp(await ports, onWaiting));
  function Root(): ReactNode {
    return (
      <Shell launch={launched} rescue={(error) => <RescueButton ports={ports} error={error} />}>
        <Frame>
          <AppScreens />
        </Frame>
      </Shell>
    );
  }
  return { Root, launched };
}
