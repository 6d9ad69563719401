import { useRef, useState } from 'react';
import { useApp } from './useApp';

export interface Action<Input extends unknown[] = []> {
  /** Never rejects: a failure is shown to the rider, and the result says whether it worked. */
  run(...input: Input): Promise<boolean>;
  busy: boolean;
}

/** Something that a rider sets off. A second tap while it runs does nothing. */
export function useAction<Input extends unknown[] = []>(
  job: (...input: Input) => Promise<unknown>,
): Action<Input> {
  const { report } = useApp();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  return {
    busy,
    async run(...input) {
      if (running.current) return false;
      running.current = true;
      setBusy(true);
      try {
        await job(...input);
        return true;
      } catch (error) {
        report(error);
        return false;
      } finally {
        running.current = false;
        setBusy(false);
      }
    },
  };
}
