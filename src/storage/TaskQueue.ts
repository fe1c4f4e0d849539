/** Runs asynchronous tasks one at a time, in the order given. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller receives the rejection; the next task only waits for it.
    this.lastTask = result.catch(() => {});
    return result;
  }
}
