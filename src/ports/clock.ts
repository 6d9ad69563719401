export type CancelTimer = () => void;

export interface Clock {
  /** Wall time in epoch milliseconds. The rider or the network can set it back. */
  now(): number;
  /** Milliseconds that never run backwards. They may stand still while the device sleeps. */
  monotonic(): number;
  /** Minutes east of UTC in the device's zone at that instant. */
  utcOffsetMin(epochMs: number): number;
  after(delayMs: number, run: () => void): CancelTimer;
  every(intervalMs: number, run: () => void): CancelTimer;
  /** Lets the screen paint and answer touches between slices of long work. */
  breathe(): Promise<void>;
}
