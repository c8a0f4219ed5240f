import { createContext, use } from 'react';

/** Returns a context and a hook that throws when it is used outside that context's provider. */
export function createRequiredContext<T>(name: string) {
  const Context = createContext<T | undefined>(undefined);
  function useRequiredContext(): T {
    const value = use(Context);
    if (value === undefined) throw new Error(`${name} has no value at this position in the tree`);
    return value;
  }
  return [Context, useRequiredContext] as const;
}
