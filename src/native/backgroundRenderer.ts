import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import {
  createRenderContext,
  releaseGpuResources,
  type RenderContext,
} from '../renderThread/renderContext';
import {
  runRenderTask,
  type TaskInput,
  type TaskName,
  type TaskOutput,
} from '../renderThread/renderTasks';
import { createThreadedRenderer } from '../renderThread/threadedRenderer';
import type { BackgroundRenderer } from '../services/backgroundRenderer';
import { collectGarbage } from '../utils/collectGarbage';
import { createRenderPlatform } from './renderPlatform';
import {
  captureResult,
  unwrapResult,
  type RuntimeResult,
} from './runtimeErrors';

/** Captured values are copied for each call, so lasting state is a runtime global. */
interface RuntimeGlobals {
  renderContext?: RenderContext;
}

function runTaskOnRuntime<Name extends TaskName>(
  name: Name,
  input: TaskInput<Name>,
): RuntimeResult<TaskOutput<Name>> {
  'worklet';
  return captureResult(() => {
    const globals = globalThis as RuntimeGlobals;
    globals.renderContext ??= createRenderContext(createRenderPlatform());
    // This platform is synchronous, so no task returns a promise.
    return runRenderTask(
      globals.renderContext,
      name,
      input,
    ) as TaskOutput<Name>;
  });
}

function resetRuntime(): void {
  'worklet';
  const globals = globalThis as RuntimeGlobals;
  if (globals.renderContext) {
    releaseGpuResources(globals.renderContext);
    globals.renderContext = undefined;
  }
  collectGarbage();
}

export function createWorkletRenderer(): BackgroundRenderer {
  // A runtime cannot be terminated, so it is reused once its last task has ended.
  const idleRuntimes: WorkletRuntime[] = [];

  return createThreadedRenderer(() => {
    const runtime =
      idleRuntimes.pop() ?? createWorkletRuntime({ name: 'renderer' });
    return {
      runTask: (name, input) =>
        runOnRuntimeAsync(
          runtime,
          runTaskOnRuntime<typeof name>,
          name,
          input,
        ).then(unwrapResult),
      dispose() {
        void runOnRuntimeAsync(runtime, resetRuntime).then(() =>
          idleRuntimes.push(runtime),
        );
      },
    };
  });
}
