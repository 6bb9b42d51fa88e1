import vm from 'node:vm';
import { runCollection } from './collector';
import { ABSENT_BUILT_INS, shareLoopBindings } from './hermesLimits';

/** Maps a value that is shared by reference to the form that a worklet runtime sees. */
const runtimeViews = new WeakMap();

/** Lets `value` cross runtimes uncopied, as native objects and the libraries' own worklets do. */
export function shareByReference(value: object, runtimeView = value) {
  runtimeViews.set(value, runtimeView);
  return value;
}

function isPlainObject(value: object) {
  const prototype = Object.getPrototypeOf(value);
  return prototype !== null && Object.getPrototypeOf(prototype) === null;
}

/** Copies what react-native-worklets can serialise, and throws for anything else. */
export function copyValue(
  value,
  copyFunction = original => original,
  finishObject = copy => copy,
) {
  const copyChild = child => copyValue(child, copyFunction, finishObject);
  if (Object(value) !== value) {
    return value;
  }
  if (runtimeViews.has(value)) {
    return runtimeViews.get(value);
  }
  if (typeof value === 'function') {
    return copyFunction(value);
  }
  if (ArrayBuffer.isView(value)) {
    return value.slice();
  }
  if (Array.isArray(value)) {
    return finishObject(Array.from(value, copyChild));
  }
  if (!isPlainObject(value)) {
    throw new Error(
      `Cannot copy a ${value.constructor?.name} to another runtime`,
    );
  }
  return finishObject(
    Object.fromEntries(
      Object.entries(value).map(([key, child]) => [key, copyChild(child)]),
    ),
  );
}

/** A worklet may only pass the result to `scheduleOnRN`, which calls `original`. */
function createRemoteFunction(original) {
  const throwOnCall = () => {
    throw new Error(`Called the non-worklet function ${original.name}`);
  };
  return Object.assign(throwOnCall, { original });
}

/**
 * Returns a separate JavaScript context that evaluates the source which the
 * Babel plugin emits for a worklet, with frozen copies of its captured values.
 */
export function createIsolatedRuntime(globals = {}) {
  // CanvasKit checks typed arrays with instanceof, so their constructors are shared.
  const context = vm.createContext({
    Float32Array,
    Uint8Array,
    gc: runCollection,
    ...globals,
  });
  ABSENT_BUILT_INS.forEach(name => vm.runInContext(`delete ${name}`, context));
  const unpackedWorklets = new WeakMap();

  const captureValue = value => copyValue(value, unpackFunction, Object.freeze);

  function unpackFunction(original) {
    if (!original.__workletHash) {
      return createRemoteFunction(original);
    }
    if (!unpackedWorklets.has(original)) {
      const { code, location } = original.__initData;
      // Strict mode makes a write to a frozen value throw.
      const worklet = vm.runInContext(
        `'use strict';${shareLoopBindings(code)}`,
        context,
        `worklet:${location}`,
      );
      const receiver = { __closure: captureValue(original.__closure) };
      receiver._recur = worklet.bind(receiver);
      unpackedWorklets.set(original, receiver._recur);
    }
    return unpackedWorklets.get(original);
  }

  return {
    runWorklet: (worklet, ...args) =>
      unpackFunction(worklet)(...captureValue(args)),
  };
}
