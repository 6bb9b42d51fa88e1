const LOCK_NAME = 'huefold-database';

/** Resolves to whether the lock was granted. It is held until the page closes. */
function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise(resolve => {
    void navigator.locks.request(LOCK_NAME, options, lock => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    });
  });
}

/** Resolves once this tab is the app's only instance, as the app is on a phone. */
export async function acquireAppLock(onBlocked: () => void): Promise<void> {
  if (!(await requestLock({ ifAvailable: true }))) {
    onBlocked();
    await requestLock({});
  }
}
