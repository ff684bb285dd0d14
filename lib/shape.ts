/**
 * Whether a value of unknown origin has the example's types, at every depth. An array's items are
 * held to the example's first, and a null or undefined in the example allows anything.
 */
export function shapedLike<Shape>(example: Shape, value: unknown): value is Shape {
  if (example === undefined || example === null) return true;
  if (typeof example !== 'object') return typeof value === typeof example;
  if (Array.isArray(example)) {
    return Array.isArray(value) && value.every((item) => shapedLike(example[0], item));
  }
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return false;
  return Object.entries(example).every(([key, part]) => shapedLike(part, Reflect.get(value, key)));
}
