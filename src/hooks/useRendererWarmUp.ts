import { useEffect } from 'react';
import type { Design } from '../document/types';
import { useServices } from '../providers/servicesContext';

/** Large enough to take the same passes, and so the same shaders, as a thumbnail. */
const WARM_UP_SIZE = { width: 256, height: 256 };

/** Starts the background render thread and compiles the shaders of `design` before they are needed. */
export function useRendererWarmUp(design: Design): void {
  const { renderer } = useServices();

  useEffect(() => {
    renderer
      .renderImage(
        { design, timeSec: 0, size: WARM_UP_SIZE, colorSpace: 'srgb' },
        { format: 'jpeg', quality: 50 },
      )
      // The result is unused. A lasting fault is reported by the next render that is shown.
      .catch(() => undefined);
  }, [renderer, design]);
}
