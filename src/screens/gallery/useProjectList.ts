import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useIsAppInForeground } from '../../hooks/useIsAppInForeground';
import { useServices } from '../../providers/servicesContext';

const PROJECT_LIST_KEY = ['projectList'];

export function useRefreshProjectList(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: PROJECT_LIST_KEY }),
    [queryClient],
  );
}

/** Lists the stored projects, again whenever the screen comes back into view. */
export function useProjectList() {
  const { projects } = useServices();
  const refreshList = useRefreshProjectList();
  const isInForeground = useIsAppInForeground();
  const listQuery = useQuery({
    queryKey: PROJECT_LIST_KEY,
    queryFn: () => projects.list(),
  });

  useFocusEffect(
    useCallback(() => {
      if (isInForeground) {
        void refreshList();
      }
    }, [isInForeground, refreshList]),
  );
  return listQuery;
}
