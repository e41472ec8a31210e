import { setImmediate } from 'node:timers/promises';

import { compileFormula } from '@server/engine/formulas/compile-formula';
import { calculateColumn } from '@server/engine/formulas/formula-columns';
import { sortInSteps } from '@server/engine/kernels/sort-in-steps';
import { getOrEncodeInSteps } from '@server/engine/memoize';
import { runSteps } from '@server/engine/steps';
import { getCapacity } from '@server/memory/capacity';
import { reserveMemory } from '@server/memory/reserve-memory';
import { runInTimeSlices } from '@server/platform/time-slices';
import { ascending, range } from 'd3-array';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createTable } from './support/run-widget';

test('the event loop runs between steps once a time slice is used up', async () => {
  const clock = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(() => clock.mockRestore());
  const events = [];
  function* runSlowSteps() {
    clock.mockReturnValue(1_000);
    yield;
    events.push('second step');
  }
  void setImmediate().then(() => events.push('event loop'));

  await runInTimeSlices(runSlowSteps());

  expect(events).toEqual(['event loop', 'second step']);
});

describe('requests that need one unfinished encoding', () => {
  function startTwice(finish) {
    const input = {};
    const start = () =>
      getOrEncodeInSteps('test', [input], function* () {
        yield;
        yield;
        return finish();
      });
    const requests = [start(), start()];
    for (const steps of requests) steps.next();
    return requests;
  }

  test('compute it once', () => {
    const finish = vi.fn(() => ({}));
    startTwice(finish).forEach(runSteps);
    expect(finish).toHaveBeenCalledOnce();
  });

  test('all get its error', () => {
    const requests = startTwice(() => JSON.parse('{'));
    for (const steps of requests) expect(() => runSteps(steps)).toThrow(SyntaxError);
  });
});

test('a calculated field keeps only the column of its latest version', () => {
  const [before, after] = [1, 2].map((amount) => createTable({ amount: 'number' }, [[amount]]));
  const calculate = (table, version) =>
    runSteps(calculateColumn(table, compileFormula('[amount] * 2', table.fields), { id: 'double', version }));
  const oldColumn = calculate(before, '1');
  expect(calculate(before, '1')).toBe(oldColumn);

  calculate(after, '2');

  expect(calculate(before, '1')).not.toBe(oldColumn);
});

test('sortInSteps merges more items than one step sorts', () => {
  const items = range(10_007).map((index) => (index * 7_919) % 10_007);
  expect(runSteps(sortInSteps(items, ascending))).toEqual(range(10_007));
});

test('a large reservation delays another large one, but no small one', async () => {
  const { maxQueryBytes } = getCapacity();
  const events = [];
  const reserve = (name, byteCount) =>
    reserveMemory(byteCount, async () => {
      events.push(`${name} starts`);
      await setImmediate();
      events.push(`${name} ends`);
    });

  await Promise.all([
    reserve('first', maxQueryBytes),
    reserve('second', maxQueryBytes),
    reserve('small', 1_000),
  ]);

  expect(events.slice(0, 3)).toEqual(['first starts', 'small starts', 'first ends']);
});
