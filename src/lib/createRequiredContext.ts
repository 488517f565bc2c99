import { createContext, use, type Context } from 'react';

/** Returns a context and a hook that throws outside its provider. */
export function createRequiredContext<Value>(
  name: string,
): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);

  function useRequiredValue(): Value {
    const value = use(context);
    if (value === undefined) {
      throw new Error(`Context has no value: name=${name}`);
    }
    return value;
  }

  return [context, useRequiredValue];
}
