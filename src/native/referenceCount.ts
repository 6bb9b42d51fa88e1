/**
 * Returns a function that adds a reference, and in turn returns the function
 * that releases it. `onChange` is called when the count leaves or reaches zero.
 */
export function createReferenceCount(
  onChange: (isReferenced: boolean) => void,
): () => () => void {
  const references = new Set<symbol>();
  return () => {
    const reference = Symbol();
    references.add(reference);
    if (references.size === 1) {
      onChange(true);
    }
    return () => {
      if (references.delete(reference) && references.size === 0) {
        onChange(false);
      }
    };
  };
}
