/** Starts task after every earlier task has settled, and settles with its result. */
export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = tail.then(task);
    // The caller receives the rejection; it must not block later tasks.
    tail = result.catch(() => undefined);
    return result;
  };
}
