/** Takes one step a turn while `step` says that more remain, so that no touch waits for them all. Returns how to stop. */
export function inTurns(step: () => boolean): () => void {
  let timeout = setTimeout(function takeTurn() {
    if (step()) timeout = setTimeout(takeTurn);
  });
  return () => clearTimeout(timeout);
}
