export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Makes a function that runs its tasks one at a time, in the order given. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
