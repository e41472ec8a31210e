/** Ends an exhaustive switch: adding a variant without a case becomes a type error. */
export function assertNever(value: never): never {
  throw new Error(`Unhandled variant: ${JSON.stringify(value)}`);
}
