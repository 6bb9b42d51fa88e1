import { watchCollection } from './collector';

/** Skia objects of these types can hold a GPU texture. */
const GPU_TYPE_NAMES = [
  'Surface',
  'Image',
  'Shader',
  'Paint',
  'ImageFilter',
  'Picture',
];

const undisposedObjects = new Set();
/** Maps a surface to the result of `watchCollection` for each of its canvases. */
const canvasWatchers = new WeakMap();

function recordCall(receiver, methodName, result) {
  const watchers = canvasWatchers.get(receiver) ?? [];
  if (methodName === 'getCanvas') {
    canvasWatchers.set(receiver, [...watchers, watchCollection(result)]);
  } else if (methodName === 'dispose') {
    // On a phone the canvas retains the surface, and the collector's thread would free both.
    if (!watchers.every(isCollected => isCollected())) {
      throw new Error('Disposed a surface before its canvas was collected');
    }
    undisposedObjects.delete(receiver);
  } else if (GPU_TYPE_NAMES.includes(result?.__typename__)) {
    undisposedObjects.add(result);
  }
}

/** Returns a view of a Skia object that records its calls, and those of every object that it returns. */
export function trackGpuObjects(skiaObject) {
  return new Proxy(skiaObject, {
    get(receiver, name) {
      const member = receiver[name];
      if (typeof member !== 'function') {
        const isFactory = !receiver.__typename__ && member?.CanvasKit;
        return isFactory ? trackGpuObjects(member) : member;
      }
      return (...args) => {
        const result = member.apply(receiver, args);
        recordCall(receiver, name, result);
        return result?.__typename__ ? trackGpuObjects(result) : result;
      };
    },
  });
}

/** Returns the types of the objects that are left to the collector, and forgets them. */
export function takeUndisposedTypeNames() {
  const typeNames = [...undisposedObjects].map(object => object.__typename__);
  undisposedObjects.clear();
  return typeNames;
}
