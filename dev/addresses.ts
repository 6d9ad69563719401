/** Each server that `npm run dev` starts listens this far above the app's port. */
export const PORT_OFFSETS = { services: 1, sync: 2, production: 3 } as const;

export type Neighbour = keyof typeof PORT_OFFSETS;

export const neighbourUrl = (appPort: number, neighbour: Neighbour): string =>
  `http://localhost:${appPort + PORT_OFFSETS[neighbour]}`;

export interface RunningServer {
  /** One line for the terminal. */
  description: string;
  stop(): Promise<void>;
}
