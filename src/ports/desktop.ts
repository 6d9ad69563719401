export type DesktopPorts = object;
