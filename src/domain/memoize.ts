/** Caches `compute` by the identity of its argument, for as long as that argument is referenced. */
export function memoizeByIdentity<Input extends object, Output extends object>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    const output = cache.get(input) ?? compute(input);
    cache.set(input, output);
    return output;
  };
}
