/** Matches a position within 0.005 on each axis. */
export function closeToPosition(x, y) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}
