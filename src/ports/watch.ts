export type WatchPorts = object;
