import { useEffect } from 'react';
import { useServices } from '../providers/servicesContext';

// React Native defines these globals, but its types omit them.
declare function requestIdleCallback(callback: () => void): number;
declare function cancelIdleCallback(callbackId: number): void;

/** Starts the background render thread once the JS thread is idle. It draws no design. */
export function useRenderThreadPreparation(): void {
  const { renderer } = useServices();

  useEffect(() => {
    const callbackId = requestIdleCallback(() => {
      // A lasting fault is reported by the next render that is shown.
      renderer.prepareThread().catch(() => undefined);
    });
    return () => cancelIdleCallback(callbackId);
  }, [renderer]);
}
