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
