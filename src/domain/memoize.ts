/** Caches `compute` by the identity of its argument, for as long as that argument is referenced. */
export function memoizeByIdentity<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    const cachedOutput = cache.get(input);
    if (cachedOutput !== undefined) return cachedOutput;
    const output = compute(input);
    cache.set(input, output);
    return output;
  };
}
