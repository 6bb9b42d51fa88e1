import v8 from 'node:v8';
import vm from 'node:vm';

/**
 * A marker is reachable exactly as long as the object that holds it. The class
 * belongs to Node's main context, the only one that `queryObjects` searches.
 */
const Marker = vm.runInThisContext('(class Marker {})');

const uncollectedIds = new Set();
let markerCount = 0;

/** Returns a function that tells whether `runCollection` has found `object` unreachable. */
export function watchCollection(object) {
  const id = `marker-${markerCount++}`;
  object.marker = Object.assign(new Marker(), { id });
  uncollectedIds.add(id);
  return () => !uncollectedIds.has(id);
}

/** The `gc` of an isolated runtime. `queryObjects` runs a real full collection. */
export function runCollection() {
  if (uncollectedIds.size === 0) {
    return;
  }
  const reachable = v8.queryObjects(Marker, { format: 'summary' }).join();
  for (const id of uncollectedIds) {
    if (!reachable.includes(`'${id}'`)) {
      uncollectedIds.delete(id);
    }
  }
}
