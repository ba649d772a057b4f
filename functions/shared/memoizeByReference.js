/** Caches `compute(object)` for as long as `object`, which must not be mutated, is reachable. */
export function memoizeByReference(compute) {
  const results = new WeakMap();
  return function getResult(object) {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
}
