/** Runs `task` after all previously enqueued tasks have settled, and returns its result. */
export type EnqueueTask = <Result>(task: () => Result | Promise<Result>) => Promise<Result>;

/** Creates a queue that runs one task at a time. A rejected task does not block later ones. */
export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = Promise.allSettled([result]);
    return result;
  };
}
