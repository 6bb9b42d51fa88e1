import {
  copyValue,
  createIsolatedRuntime,
  shareByReference,
} from './isolatedRuntime';

let animationFrameCallbacks = [];
const mappers = new Set();
const versions = new WeakMap();

export const frameCallbacks = new Set();
/** Calls that worklets have scheduled on the JS thread. */
export const scheduledCalls = [];

export const uiRuntime = createIsolatedRuntime({
  requestAnimationFrame: callback => animationFrameCallbacks.push(callback),
});

/** The value lives on the UI runtime, and the JS thread reads and writes copies. */
export function createSharedValue(initialValue) {
  let value = copyValue(initialValue);
  const uiView = {
    get: () => value,
    set(nextValue) {
      if (nextValue !== value) {
        value = nextValue;
        versions.set(jsView, versions.get(jsView) + 1);
      }
    },
  };
  const jsView = {
    get: () => copyValue(value),
    set: nextValue => uiView.set(copyValue(nextValue)),
    uiView,
  };
  versions.set(jsView, 0);
  return shareByReference(jsView, uiView);
}

/** Calls `run` in the next frame, and after a shared value among `capturedValues` changes. */
export function startMapper(run: () => void, capturedValues = []) {
  const inputs = capturedValues.filter(value => versions.has(value));
  let previousVersions = null;
  const mapper = () => {
    const inputVersions = inputs.map(input => versions.get(input)).join();
    const hasChanged = inputVersions !== previousVersions;
    previousVersions = inputVersions;
    if (hasChanged) {
      run();
    }
    return hasChanged;
  };
  mappers.add(mapper);
  return () => void mappers.delete(mapper);
}

/** Runs one display frame, then the calls that it scheduled on the JS thread. */
export function runFrame(elapsedMs: number) {
  const dueCallbacks = animationFrameCallbacks;
  animationFrameCallbacks = [];
  dueCallbacks.forEach(callback => callback());
  frameCallbacks.forEach(callback =>
    callback({ timeSincePreviousFrame: elapsedMs }),
  );

  let hasRunMapper = true;
  while (hasRunMapper) {
    hasRunMapper = [...mappers].some(mapper => mapper());
  }
  scheduledCalls.splice(0).forEach(call => call());
}
