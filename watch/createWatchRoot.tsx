import type { ComponentType, ReactNode } from 'react';
import { Shell } from '../components/shell/Shell';
import { startApp, type App } from '../src/bootstrap';
import type { Ports } from '../src/ports';
import { launch, type Launch } from '../src/store/launchStore';
import { WatchScreens } from './screens/WatchScreens';

/** Starts the watch app on the ports that an entry point hands in. */
export function createWatchRoot(ports: Ports): { Root: ComponentType; launched: Launch<App> } {
  const launched = launch(() => startApp(ports));
  function Root(): ReactNode {
    return (
      <Shell launch={launched}>
        <WatchScreens />
      </Shell>
    );
  }
  return { Root, launched };
}
