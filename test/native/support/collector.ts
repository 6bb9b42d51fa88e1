import { inspect } from 'node:util';
import v8 from 'node:v8';
import vm from 'node:vm';

v8.setFlagsFromString('--expose-gc');
const collectGarbage = vm.runInNewContext('gc');

/** A `WeakRef` would keep its target until the running task ends. */
const markers = new WeakSet();
const uncollectedIds = new Set();
let markerCount = 0;

/** Returns a function that tells whether `runCollection` has found `object` unreachable. */
export function watchCollection(object) {
  const id = `marker-${markerCount++}`;
  object.marker = { id };
  markers.add(object.marker);
  uncollectedIds.add(id);
  return () => !uncollectedIds.has(id);
}

/** The `gc` of an isolated runtime: a real full collection, while any object is watched. */
export function runCollection() {
  if (uncollectedIds.size === 0) {
    return;
  }
  collectGarbage();
  const reachable = inspect(markers, {
    showHidden: true,
    maxArrayLength: null,
  });
  for (const id of uncollectedIds) {
    if (!reachable.includes(`'${id}'`)) {
      uncollectedIds.delete(id);
    }
  }
}
