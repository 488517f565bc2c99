/** Returns a function that creates one value for each owner, and keeps it as long as the owner. */
export function memoizeByOwner<Owner extends object, Value>(
  createValue: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const valuesByOwner = new WeakMap<Owner, Value>();

  return (owner) => {
    const value = valuesByOwner.get(owner) ?? createValue(owner);
    valuesByOwner.set(owner, value);
    return value;
  };
}
