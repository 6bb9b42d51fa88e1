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
export function startCpuThread(platformOverrides = {}) {
  const context = createRenderContext({
    createSurface: (width, height) => Skia.Surface.Make(width, height),
    readPixels: (canvas, info) => canvas.readPixels(0, 0, info),
    ...platformOverrides,
  });
  return {
    runTask: async (name, input) => runRenderTask(context, name, input),
    dispose: () => releaseGpuResources(context),
  };
}

/** Returns a thread factory whose task `taskName` is replaced by `runTask(input, runRealTask)`. */
export function replaceTask(taskName, runTask) {
  return platformOverrides => {
    const thread = startCpuThread(platformOverrides);
    const runRealTask = input => thread.runTask(taskName, input);
    return {
      ...thread,
      runTask: (name, input) =>
        name === taskName
          ? runTask(input, runRealTask)
          : thread.runTask(name, input),
    };
  };
}

function createCountingWakeLock() {
  const wakeLock = {
    holderCount: 0,
    acquire() {
      wakeLock.holderCount++;
      return () => wakeLock.holderCount--;
    },
  };
  return wakeLock;
}

export function createExportFixture({
  startThread = startCpuThread,
  capacityByteCount,
  acceptsSize,
} = {}) {
  const files = createMemoryFileStore({ capacityByteCount });
  const videoEncoder = createStubVideoEncoder(files, acceptsSize);
  const platformOverrides = {
    appendVideoFrame: frame => videoEncoder.append(frame),
    async writeFile(path, parts) {
      for (const part of parts) {
        await files.appendFile(path, part);
      }
    },
  };
  const services = {
    files,
    renderer: createThreadedRenderer(() => startThread(platformOverrides)),
    videoEncoder,
    fileExchange: { shareFiles: async () => 'completed' },
    keyValueStore: createMemoryKeyValueStore(),
    wakeLock: createCountingWakeLock(),
  };
  const job = createExportJob(services);
  const getStatus = job.store.getState;
  const getOutput = () => getStatus().outputs[0];
  return { ...services, services, job, getStatus, getOutput };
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
