import { ignoreError } from "@/lib/errors/ignore-error";

/** Returns a function that starts each task only after the previous one has settled. */
export function createTaskQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = queueTail.then(task);
    queueTail = result.catch(ignoreError);
    return result;
  };
}
