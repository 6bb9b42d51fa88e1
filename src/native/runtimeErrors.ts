import type { OperationStatus } from 'huefold-native';
import { createStatusError } from './nativeErrors';

/** An error loses its class between runtimes, so a failure crosses as plain data. */
export type RuntimeResult<Output> =
  { output: Output } | { status: OperationStatus; message: string };

export function assertCompletedOnRuntime(
  status: OperationStatus,
  methodName: string,
): void {
  'worklet';
  if (status !== 'completed') {
    const error = new Error(`${methodName} ended with status ${status}`);
    throw Object.assign(error, { status });
  }
}

/** Runs on a worklet runtime. */
export function captureResult<Output>(
  task: () => Output,
): RuntimeResult<Output> {
  'worklet';
  try {
    return { output: task() };
  } catch (error) {
    // Hermes throws RangeError when it cannot allocate an ArrayBuffer.
    const defaultStatus =
      error instanceof RangeError ? 'out-of-memory' : 'failed';
    const { status = defaultStatus } = error as { status?: OperationStatus };
    return { status, message: String(error) };
  }
}

/** Runs on the JS thread. */
export function unwrapResult<Output>(result: RuntimeResult<Output>): Output {
  if ('status' in result) {
    throw createStatusError(result.status, result.message);
  }
  return result.output;
}
