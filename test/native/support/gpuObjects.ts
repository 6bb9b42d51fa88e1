import v8 from 'node:v8';
import vm from 'node:vm';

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
/** Maps the id of each canvas that has not been collected to its surface. */
const canvasSurfaces = new Map();
let canvasCount = 0;

/**
 * A marker is reachable exactly as long as the canvas that holds it. The class
 * belongs to Node's main context, the only one that `queryObjects` searches.
 */
const CanvasMarker = vm.runInThisContext('(class CanvasMarker {})');

/** The `gc` of an isolated runtime. `queryObjects` runs a real full collection. */
export function collectCanvases() {
  if (canvasSurfaces.size === 0) {
    return;
  }
  const reachable = v8.queryObjects(CanvasMarker, { format: 'summary' }).join();
  for (const id of canvasSurfaces.keys()) {
    if (!reachable.includes(`'${id}'`)) {
      canvasSurfaces.delete(id);
    }
  }
}

function recordCall(receiver, methodName, result) {
  if (methodName === 'getCanvas') {
    result.marker = new CanvasMarker();
    result.marker.id = `canvas-${canvasCount++}`;
    canvasSurfaces.set(result.marker.id, receiver);
  } else if (methodName === 'dispose') {
    // On a phone the canvas retains the surface, and the collector's thread would free both.
    if ([...canvasSurfaces.values()].includes(receiver)) {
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
  canvasSurfaces.clear();
  return typeNames;
}
