import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { NamedPalette } from '../../color/types';
import { showToast } from '../../components/Toast';
import { useServices } from '../../providers/servicesContext';
import type { KeyValueStore } from '../../services/keyValueStore';
import { listPalettes } from '../../storage/paletteStore';
import { describeError } from '../../utils/errors';

const QUERY_KEY = ['savedPalettes'];

/** Returns the person's palettes, newest first. */
export function useSavedPalettes(): NamedPalette[] {
  const { keyValueStore } = useServices();
  const readPalettes = () => listPalettes(keyValueStore);
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: readPalettes,
    initialData: readPalettes,
  }).data;
}

/** Returns a function that runs `write` and refreshes every list, or shows the failure and returns false. */
export function useWritePalettes() {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  return (
    failureHeadline: string,
    write: (storage: KeyValueStore) => void,
  ): boolean => {
    try {
      write(keyValueStore);
    } catch (error) {
      showToast(failureHeadline, describeError(error));
      return false;
    }
    queryClient.setQueryData(QUERY_KEY, listPalettes(keyValueStore));
    return true;
  };
}
