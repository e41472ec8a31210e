interface Entry {
  inputs: readonly unknown[];
  value: unknown;
}

function areIdentical(left: readonly unknown[], right: readonly unknown[]): boolean {
  for (let i = 0; i < left.length; i++) if (left[i] !== right[i]) return false;
  return left.length === right.length;
}

/**
 * The values that an object of one call keeps, outside any budget. It builds no key, and its values are collected
 * young, whereas those of `memoizeOn` survive every minor collection.
 */
export class Memo {
  #entriesByName?: Map<string, Entry[]>;

  /** `name` must identify `compute`. `inputs` are compared by identity with each earlier list, so keep those few. */
  getOrCompute<Value>(name: string, inputs: readonly unknown[], compute: () => Value): Value {
    this.#entriesByName ??= new Map();
    let entries = this.#entriesByName.get(name);
    if (!entries) this.#entriesByName.set(name, (entries = []));
    for (let i = 0; i < entries.length; i++)
      if (areIdentical(entries[i]!.inputs, inputs)) return entries[i]!.value as Value;
    const value = compute();
    entries.push({ inputs, value });
    return value;
  }
}
