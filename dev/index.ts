import { registerRootComponent } from 'expo';
import { createRoot } from '../app/createRoot';
import { finishesSignIn } from '../src/adapters/deliveries/browserSignIn';
import { createDevPorts } from './devPorts';
import { devFrameFor } from './panel/DevFrame';

if (!finishesSignIn()) {
  const standIns = createDevPorts();
  const ports = standIns.then((ready) => ready.ports);
  const controls = standIns.then((ready) => ready.controls);

  registerRootComponent(createRoot(ports, devFrameFor(controls)).Root);
}
