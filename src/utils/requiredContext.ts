import { createContext, useContext, type Context } from 'react';

const requiredContexts: Context<unknown>[] = [];

/** Returns every context that `createRequiredContext` has created. */
export function getRequiredContexts(): readonly Context<unknown>[] {
  return requiredContexts;
}

/** Creates a context, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(
  name: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  requiredContexts.push(context as Context<unknown>);
  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`${name} has no provider above this component`);
    }
    return value;
  }
  return [context, useRequiredContext];
}
