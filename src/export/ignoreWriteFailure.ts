/** Runs a bookkeeping write, whose failure on a full device must not stop an export or a share. */
export function ignoreWriteFailure(write: () => void): void {
  try {
    write();
  } catch {
    // The export's own file reports a full device.
  }
}
