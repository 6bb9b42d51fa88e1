import { wrap } from 'comlink';

const LOAD_FAILURE_MESSAGE = 'The worker script failed to load';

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
  let hasLoadFailed = false;
  worker.addEventListener('error', event => {
    hasLoadFailed ||= !(event instanceof ErrorEvent);
  });
  return call =>
    new Promise((resolve, reject) => {
      if (hasLoadFailed) {
        throw new Error(LOAD_FAILURE_MESSAGE);
      }
      const handleError = (event: ErrorEvent) =>
        reject(new Error(event.message ?? LOAD_FAILURE_MESSAGE));
      worker.addEventListener('error', handleError);
      call(api)
        .then(resolve, reject)
        .finally(() => worker.removeEventListener('error', handleError));
    });
}
