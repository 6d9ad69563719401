import { registerRootComponent } from 'expo';
import { createWristAdapters } from '../src/adapters/watch/wrist';
import { createWatchRoot } from './createWatchRoot';

registerRootComponent(createWatchRoot(createWristAdapters()).Root);
