/** Wraps tasks so that they run one at a time, in the order of their calls. A task must not await another. */
export function createTaskQueue() {
  let lastInLine: Promise<unknown> = Promise.resolve();
  return <Args extends unknown[], Result>(task: (...args: Args) => Promise<Result>) =>
    (...args: Args): Promise<Result> => {
      const result = lastInLine.then(() => task(...args));
      // The caller gets a failure; the next task only waits.
      lastInLine = Promise.allSettled([result]);
      return result;
    };
}
