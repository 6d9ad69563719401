export type SyncPorts = object;
