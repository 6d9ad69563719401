import { registerRootComponent } from 'expo';
import { createRoot } from '../app/createRoot';
import { createDevPorts } from './devPorts';
import { devFrameFor } from './panel/DevFrame';

const standIns = createDevPorts();
const ports = standIns.then((ready) => ready.ports);
const controls = standIns.then((ready) => ready.controls);

registerRootComponent(createRoot(ports, devFrameFor(controls)).Root);
