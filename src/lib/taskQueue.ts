export interface TaskQueue {
  /** Runs `task` after every task enqueued before it has settled. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    enqueueTask(task) {
      const result = lastTask.then(task);
      // The caller receives the rejection through `result`; the queue only needs the completion.
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
