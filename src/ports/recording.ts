export type RecordingPorts = object;
