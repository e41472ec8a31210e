import { DATE_FUNCTIONS, TIME_OPERATORS } from './date-functions';
import {
  addValues,
  chooseValues,
  combineValues,
  compareValues,
  divideValues,
  flagBlanks,
  multiplyValues,
  roundResidue,
  roundValues,
} from './kernels';
import { compareTexts, TEXT_CONVERSIONS, TEXT_FUNCTIONS } from './text-functions';
import { createVector, type Operation, type Vector } from './vectors';

/** A quotient has no last decimal place; it and the sums over it are exact to this one. */
export const QUOTIENT_PLACES = 10;
/** The smallest double is 5e-324. */
const MAX_DOUBLE_PLACES = 324;
/** The largest double is 1.8e308. */
const MIN_ROUNDING_PLACES = -308;

function addVectors(left: Vector, right: Vector, sign: number): Vector {
  const places = Math.max(left.decimalPlaces, right.decimalPlaces);
  return createVector(addValues(left.values, right.values, sign, places), places);
}

/** Capped, because chained products multiply their places and a median allocates memory for each place. */
function addDecimalPlaces(leftPlaces: number, rightPlaces: number): number {
  const places = leftPlaces + rightPlaces;
  return places === Infinity ? places : Math.min(places, MAX_DOUBLE_PLACES);
}

function multiplyVectors(left: Vector, right: Vector): Vector {
  const places = addDecimalPlaces(left.decimalPlaces, right.decimalPlaces);
  return createVector(multiplyValues(left.values, right.values, places), places);
}

function divideVectors(left: Vector, right: Vector): Vector {
  return createVector(divideValues(left.values, right.values), Infinity);
}

/** Makes 0.3 / 0.1 exactly 3 and leaves 1 / 3 as it is. Results without a division are already exact. */
export function removeResidue({ values, decimalPlaces }: Vector): Float64Array {
  return decimalPlaces === Infinity ? roundResidue(values, QUOTIENT_PLACES) : values;
}

function roundVector(vector: Vector, places = createVector(Float64Array.of(0))): Vector {
  const wholePlaces = places.values.map((count) =>
    Math.max(MIN_ROUNDING_PLACES, Math.min(Math.trunc(count), QUOTIENT_PLACES)),
  );
  const decimalPlaces = wholePlaces.reduce((most, count) => (count > most ? count : most), 0);
  return createVector(roundValues(vector.values, wholePlaces), decimalPlaces);
}

function createComparison(outcomes: readonly [number, number, number], example: string): Operation {
  const isEquality = outcomes[0] === outcomes[2];
  return {
    signatures: {
      'number,number': 'condition',
      'date,date': 'condition',
      'datetime,datetime': 'condition',
      ...(isEquality && { 'text,text': 'condition' }),
    },
    example,
    evaluate: (left, right) =>
      left.labels.length > 0
        ? compareTexts(left, right, outcomes[1] === 1)
        : createVector(compareValues(removeResidue(left), removeResidue(right), outcomes)),
  };
}

/** `decisive` is the operand value that settles the result even if the other operand is blank. */
function createConnective(decisive: number, example: string): Operation {
  const connect = (left: number, right: number) =>
    left === decisive || right === decisive ? decisive : Math.min(left, right);
  return {
    signatures: { 'condition,condition': 'condition' },
    example,
    evaluate: (left, right) => createVector(combineValues(left.values, right.values, connect)),
  };
}

function chooseVector(conditions: Vector, whenTrue: Vector, whenFalse: Vector): Vector {
  const labelOffset = whenTrue.labels.length;
  const falseValues =
    labelOffset === 0 ? whenFalse.values : whenFalse.values.map((index) => index + labelOffset);
  return {
    values: chooseValues(conditions.values, whenTrue.values, falseValues),
    decimalPlaces: Math.max(whenTrue.decimalPlaces, whenFalse.decimalPlaces),
    labels: whenTrue.labels.concat(whenFalse.labels),
  };
}

const OPERATORS: Record<string, Operation> = {
  '+': {
    signatures: { 'number,number': 'number', 'date,number': 'date', 'number,date': 'date' },
    example: '[price] + [tax]',
    evaluate: (left, right) => addVectors(left, right, 1),
  },
  '-': {
    signatures: { 'number,number': 'number', 'date,number': 'date', 'date,date': 'number' },
    example: '[price] - [cost]',
    evaluate: (left, right) => addVectors(left, right, -1),
  },
  '*': {
    signatures: { 'number,number': 'number' },
    example: '[price] * [quantity]',
    evaluate: multiplyVectors,
  },
  '/': { signatures: { 'number,number': 'number' }, example: '[profit] / [amount]', evaluate: divideVectors },
  '=': createComparison([0, 1, 0], '[region] = "North"'),
  '<>': createComparison([1, 0, 1], '[region] <> "North"'),
  '<': createComparison([1, 0, 0], '[amount] < 100'),
  '<=': createComparison([1, 1, 0], '[day] <= "2026-12-31"'),
  '>': createComparison([0, 0, 1], '[amount] > 100'),
  '>=': createComparison([0, 1, 1], '[day] >= "2026-01-01"'),
  and: createConnective(0, '[amount] > 100 and [region] = "North"'),
  or: createConnective(1, '[amount] > 100 or [region] = "North"'),
};

const FUNCTIONS: Record<string, Operation> = {
  if: {
    signatures: {
      'condition,number,number': 'number',
      'condition,text,text': 'text',
      'condition,date,date': 'date',
      'condition,datetime,datetime': 'datetime',
    },
    example: 'if([amount] > 100, "Large", "Small")',
    evaluate: chooseVector,
  },
  days: {
    signatures: { 'date,date': 'number' },
    example: 'days([ordered], [delivered])',
    evaluate: (from, to) => addVectors(to, from, -1),
  },
  round: {
    signatures: { number: 'number', 'number,number': 'number' },
    example: 'round([amount], 2)',
    evaluate: roundVector,
  },
  abs: {
    signatures: { number: 'number' },
    example: 'abs([amount])',
    evaluate: ({ values, decimalPlaces }) => createVector(values.map(Math.abs), decimalPlaces),
  },
  isblank: {
    signatures: { number: 'condition', text: 'condition', date: 'condition', datetime: 'condition' },
    example: 'if(isblank([cost]), 0, [cost])',
    evaluate: ({ values, labels }) =>
      createVector(
        labels.length === 0
          ? flagBlanks(values)
          : values.map((value) => Number(Number.isNaN(value) || labels[value]!.trim() === '')),
      ),
  },
  not: {
    signatures: { condition: 'condition' },
    example: 'not(isblank([cost]))',
    evaluate: ({ values }) => createVector(values.map((value) => 1 - value)),
  },
  ...DATE_FUNCTIONS,
  ...TEXT_FUNCTIONS,
};

export const FUNCTION_NAMES = [...Object.keys(FUNCTIONS), 'text'];

/** By name: the operations among which the types of the operands choose. */
export const OPERATIONS = new Map<string, Operation[]>([
  ...Object.entries({ ...OPERATORS, ...FUNCTIONS }).map(([name, operation]): [string, Operation[]] => [
    name,
    [operation].concat(TIME_OPERATORS.get(name) ?? []),
  ]),
  ['text', TEXT_CONVERSIONS],
]);
