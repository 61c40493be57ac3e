const SLICE_DURATION_MS = 12;

/**
 * Runs `task` to its end in short slices, so that the screen keeps responding. It rejects when
 * `signal` aborts.
 */
export async function runInSlices<Result>(
  task: Generator<void, Result>,
  signal: AbortSignal,
): Promise<Result> {
  while (!signal.aborted) {
    const deadlineMs = Date.now() + SLICE_DURATION_MS;
    let step = task.next();
    while (!step.done && Date.now() < deadlineMs) step = task.next();
    if (step.done) return step.value;
    await new Promise((resolve) => setTimeout(resolve));
  }
  throw new Error('The task was aborted');
}
