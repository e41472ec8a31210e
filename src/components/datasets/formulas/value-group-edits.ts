import type { ValueGroup } from '@core/datasets/value-groups';

/** `groups` with `group` at `index`, which may be their length. Its values leave their groups, and an emptied one goes. */
export function setValueGroup(groups: readonly ValueGroup[], index: number, group: ValueGroup): ValueGroup[] {
  const nextGroups = groups.map(({ name, values }) => ({
    name,
    values: values.filter((value) => !group.values.includes(value)),
  }));
  nextGroups[index] = group;
  return nextGroups.filter(({ values }) => values.length > 0);
}
