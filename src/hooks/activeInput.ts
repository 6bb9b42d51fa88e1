// An input is active while it shows a value that it has not committed: a drag,
// or a number being typed. The app has at most one.

let commitActiveInput: (() => void) | null = null;

/**
 * Ends the active input, if there is one, and commits the value that it shows.
 * Call it before changing or reading the state that an input edits.
 */
export function finishActiveInput(): void {
  const commit = commitActiveInput;
  commitActiveInput = null;
  commit?.();
}

/** Finishes the active input and registers the next. `commit` is called once. */
export function startActiveInput(commit: () => void): void {
  finishActiveInput();
  commitActiveInput = commit;
}
