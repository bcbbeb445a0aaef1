export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Creates a queue that runs one task at a time, in order. A rejected task does not stop the tasks after it. */
export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
