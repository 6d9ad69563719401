export interface SyncPorts {
  /** Absent in a build that names no server. The rider can still enter their own. */
  syncServerUrl?: string;
}
