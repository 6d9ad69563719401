import { createContext, use, type Context } from 'react';
import type { App } from '../bootstrap';
import type { Launch } from '../store/launchStore';

export const AppContext = createContext<App | null>(null);
export const LaunchContext = createContext<Launch<App> | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('This hook was called outside the Shell');
  return value;
}

/** The running app's services and stores. Only hooks call this. */
export const useApp = (): App => useProvided(AppContext);

export const useLaunch = (): Launch<App> => useProvided(LaunchContext);
