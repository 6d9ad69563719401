import { registerRootComponent } from 'expo';
import { createRoot } from './app/createRoot';
import { createAdapters } from './src/adapters';

registerRootComponent(createRoot(createAdapters()).Root);
