import type { ScreenWakeLock } from '../../src/services/device';

export const browserWakeLock: ScreenWakeLock = {
  acquire() {
    // A browser refuses the lock for a hidden page or a low battery.
    const request = navigator.wakeLock.request('screen').catch(() => null);
    return () => void request.then(sentinel => sentinel?.release());
  },
};
