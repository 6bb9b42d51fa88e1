import { createContext, useContext } from 'react';

export const CoveredContext = createContext(false);

/** True beneath an open sheet or dialog. */
export function useIsCovered(): boolean {
  return useContext(CoveredContext);
}
