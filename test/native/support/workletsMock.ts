import {
  copyValue,
  createIsolatedRuntime,
  shareByReference,
} from './isolatedRuntime';
import { scheduledCalls, uiRuntime } from './uiThread';

/** Stands in for `react-native-worklets`, with each runtime in a context of its own. */
export const workletsMock = {
  createWorkletRuntime: () => createIsolatedRuntime(),
  runOnRuntimeAsync: async (runtime, worklet, ...args) =>
    copyValue(runtime.runWorklet(worklet, ...args)),
  scheduleOnUI: uiRuntime.runWorklet,
  scheduleOnRN: shareByReference((callback, ...args) => {
    const copiedArgs = copyValue(args);
    scheduledCalls.push(() => callback.original(...copiedArgs));
  }),
  isUIRuntime: shareByReference(
    () => false,
    () => true,
  ),
};
