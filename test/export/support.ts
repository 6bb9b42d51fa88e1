import { Skia } from '@shopify/react-native-skia';
import { AppState } from 'react-native';
import { createExportJob } from '../../src/export/exportJob';
import {
  DEFAULT_ENCODING_OPTIONS,
  planExport,
} from '../../src/export/exportPlan';
import {
  createRenderContext,
  releaseGpuResources,
} from '../../src/renderThread/renderContext';
import { runRenderTask } from '../../src/renderThread/renderTasks';
import { createThreadedRenderer } from '../../src/renderThread/threadedRenderer';
import { createMemoryFileStore } from '../support/memoryFileStore';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';
import { createProject } from '../support/projects';
import { createStubVideoEncoder } from '../support/stubVideoEncoder';

const appStateListeners = new Set<() => void>();

AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export function setAppState(state) {
  AppState.currentState = state;
  [...appStateListeners].forEach(listener => listener());
}

afterEach(() => setAppState('active'));

/** Resolves once every promise that can settle without a timer has settled. */
export function flushPromises() {
  return new Promise(resolve => setTimeout(resolve));
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) =>
    Object.assign(deferred, { resolve, reject }),
  );
  return deferred;
}

/** Runs the real render tasks on Skia's CPU rasteriser. */
export function startCpuThread() {
  const context = createRenderContext((width, height) =>
    Skia.Surface.Make(width, height),
  );
  return {
    runTask: async (name, input) => runRenderTask(context, name, input),
    dispose: () => releaseGpuResources(context),
  };
}

/** Returns a thread factory whose task `taskName` is replaced by `runTask`. */
export function replaceTask(taskName, runTask) {
  return () => {
    const thread = startCpuThread();
    return {
      ...thread,
      runTask: (name, input) =>
        name === taskName ? runTask(input) : thread.runTask(name, input),
    };
  };
}

export function createExportFixture({
  startThread = startCpuThread,
  capacityByteCount,
} = {}) {
  const files = createMemoryFileStore({ capacityByteCount });
  const services = {
    files,
    renderer: createThreadedRenderer(startThread),
    videoEncoder: createStubVideoEncoder(files),
    fileExchange: { shareFile: async () => 'completed' },
    keyValueStore: createMemoryKeyValueStore(),
  };
  const job = createExportJob(services);
  return { ...services, services, job, getStatus: job.store.getState };
}

export function createLoopProject(durationSec = 2) {
  const project = createProject();
  return {
    ...project,
    motion: { ...project.motion, enabled: true, durationSec },
  };
}

export function createPlan(
  format,
  { project = createLoopProject(), timeSec = 0, ...options } = {},
) {
  const size = { width: 16, height: 16 };
  return planExport(
    project,
    { ...DEFAULT_ENCODING_OPTIONS, format, size, ...options },
    timeSec,
  );
}
