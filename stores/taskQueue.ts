export interface TaskQueue {
  /** Runs `task` after every earlier task has settled. */
  enqueue<T>(task: () => Promise<T>): Promise<T>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    enqueue<T>(task: () => Promise<T>): Promise<T> {
      const result = lastTask.then(task, task);
      lastTask = result;
      return result;
    },
  };
}

/**
 * Returns a function that enqueues `task`, unless a run is already waiting in `queue`. Every call
 * settles with a run that began after it, and any number of calls add at most one run.
 */
export function coalesceCalls(
  task: () => Promise<void>,
  queue: TaskQueue = createTaskQueue(),
): () => Promise<void> {
  let waitingRun: Promise<void> | null = null;
  return () => {
    waitingRun ??= queue.enqueue(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}
