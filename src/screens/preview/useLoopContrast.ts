import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Design } from '../../document/types';
import type { WorstContrast } from '../../legibility/contrast';
import {
  measureLoopContrast,
  type TextPlacement,
} from '../../legibility/measureLoopContrast';
import { useServices } from '../../providers/servicesContext';

/**
 * Measures nothing while `placement` is null. A new placement aborts the previous
 * measurement, and has the last result as its placeholder.
 */
export function useLoopContrast(
  design: Design,
  placement: TextPlacement | null,
): UseQueryResult<WorstContrast> {
  const { renderer } = useServices();
  return useQuery({
    queryKey: ['loopContrast', design, placement],
    queryFn: placement
      ? ({ signal }) => measureLoopContrast(renderer, design, placement, signal)
      : skipToken,
    placeholderData: keepPreviousData,
  });
}
