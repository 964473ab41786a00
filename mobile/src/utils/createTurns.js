/** Makes `inTurn(job)`, which runs async jobs one after another whether or not they fail. */
export function createTurns() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
