import type { ComponentType } from 'react';
import type { MessageKey } from '../src/i18n/keys';
import type { RootParams, ScreenProps } from '../src/types/navigation';

export interface ScreenEntry<Name extends keyof RootParams> {
  component: ComponentType<ScreenProps<Name>>;
  /** Its address in a browser. */
  path: string;
  title: MessageKey;
  /** The screen draws its own header, and no swipe leaves it. */
  fullScreen?: boolean;
}

/** A folder's screens, as the root navigator takes them. */
export type ScreenGroup<Params> = { [Name in keyof Params & keyof RootParams]: ScreenEntry<Name> };
