/** Caches one result per argument object, for as long as that object is reachable. */
export function memoizeByIdentity<Argument extends object, Result extends object>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return (argument) => {
    const result = cache.get(argument) ?? compute(argument);
    cache.set(argument, result);
    return result;
  };
}
