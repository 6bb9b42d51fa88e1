import { useMemo, useState } from 'react';
import { filterByName } from '../../document/projectName';
import type { ProjectSummary } from '../../services/projectRepository';

/** Filters `summaries` by name. The query clears when it would hide a new or renamed project. */
export function useProjectSearch(summaries: ProjectSummary[] | undefined) {
  const [query, setQuery] = useState('');
  const [previousSummaries, setPreviousSummaries] = useState(summaries);

  if (summaries && summaries !== previousSummaries) {
    setPreviousSummaries(summaries);
    const previousNames = new Map(
      previousSummaries?.map(({ id, name }) => [id, name]),
    );
    const changedSummaries = summaries.filter(
      ({ id, name }) => previousNames.get(id) !== name,
    );
    if (
      filterByName(changedSummaries, query).length < changedSummaries.length
    ) {
      setQuery('');
    }
  }

  const matches = useMemo(
    () => filterByName(summaries ?? [], query),
    [summaries, query],
  );
  return { query, setQuery, matches };
}
