/** Long work that stops now and then to say what share of it is done, so that a screen can paint. */
export type Sliced<Result> = Generator<number, Result, void>;

export function runToEnd<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** Waits for `between` after each slice. If that throws, the work is abandoned. */
export async function runInSlices<Result>(
  work: Sliced<Result>,
  between: (share: number) => Promise<void>,
): Promise<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    await between(step.value);
  }
}

/** The same work as one stage of a longer job, filling its shares from `from` up to `to`. */
export function* asStage<Result>(work: Sliced<Result>, from: number, to: number): Sliced<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}
