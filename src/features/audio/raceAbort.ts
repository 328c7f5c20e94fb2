/** Settles like `promise`, or rejects as soon as `signal` aborts. */
export function raceAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAborted = (): void => reject(new Error('signal was aborted'));
    if (signal.aborted) rejectAborted();
    signal.addEventListener('abort', rejectAborted);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', rejectAborted));
  });
}
