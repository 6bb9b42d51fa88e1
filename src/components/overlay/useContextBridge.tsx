import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { use, type Context, type ReactNode } from 'react';
import { getRequiredContexts } from '../../utils/requiredContext';

/** Wraps `children` in the caller's contexts, so that they can render elsewhere in the tree. */
export function useContextBridge(children: ReactNode): ReactNode {
  const contexts = [
    NavigationContext,
    NavigationRouteContext,
    ...getRequiredContexts(),
  ] as Context<unknown>[];

  let content = children;
  for (const BridgedContext of contexts) {
    const value = use(BridgedContext);
    if (value !== null) {
      content = <BridgedContext value={value}>{content}</BridgedContext>;
    }
  }
  return content;
}
