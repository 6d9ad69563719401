import { registerRootComponent } from 'expo';
import { createRoot } from './app/createRoot';
import { createAdapters } from './src/adapters';
import { finishesSignIn } from './src/adapters/deliveries/browserSignIn';

// A browser's sign-in pop-up returns to this page, and must not start a second app.
if (!finishesSignIn()) registerRootComponent(createRoot(createAdapters()).Root);
