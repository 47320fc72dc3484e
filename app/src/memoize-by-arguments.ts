type Primitive = string | number | boolean | undefined

/** Wraps `computeValue` so that it runs once for each list of arguments. Nothing is evicted, so they must be few. */
export function memoizeByArguments<Arguments extends (Primitive | readonly Primitive[])[], Value>(
  computeValue: (...args: Arguments) => Value,
) {
  const values = new Map<string, Value>()
  return (...args: Arguments): Value => {
    const key = args.join('|')
    if (!values.has(key)) values.set(key, computeValue(...args))
    return values.get(key)!
  }
}
