import { wrap } from 'comlink';

export type CallWorker<Api> = <Result>(
  call: (api: Api) => Promise<Result>,
) => Promise<Result>;

export function createScriptUrl(source: string): string {
  return URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
}

/**
 * Wraps a worker that exposes asynchronous methods. Comlink alone leaves a call
 * pending for ever when the worker's script fails; this rejects it.
 */
export function connectWorker<Api>(worker: Worker): CallWorker<Api> {
  const api = wrap(worker) as Api;
  return call =>
    new Promise((resolve, reject) => {
      const handleError = (event: ErrorEvent) =>
        reject(new Error(event.message ?? 'The worker script failed to load'));
      worker.addEventListener('error', handleError);
      call(api)
        .then(resolve, reject)
        .finally(() => worker.removeEventListener('error', handleError));
    });
}
