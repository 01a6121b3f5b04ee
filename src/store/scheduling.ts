import type { ProgressListener, SliceListener } from '../domain/progressListener';

export type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in call order. A rejected task does not stop the later ones. */
export function createTaskQueue(): Enqueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(ignoreError);
    return result;
  };
}

/** Lets input and rendering run between two slices of long work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** The rejection handler for background work that is repeated on the next launch or foreground. */
export function ignoreError(): undefined {
  return undefined;
}

/** Reports each finished slice of long work to `onProgress`, and then yields to the event loop. */
export function createSliceListener(onProgress?: ProgressListener): SliceListener {
  return (fraction) => {
    onProgress?.(fraction);
    return yieldToEventLoop();
  };
}
