import { roundToPlaces } from '../decimals';
import { addValues, chooseValues, combineValues, compareValues, multiplyValues } from './kernels';
import { createVector, type ValueType, type Vector } from './vectors';

export interface Operation {
  /** The result type by comma-joined operand types. */
  signatures: Partial<Record<string, ValueType>>;
  /** Shown when no signature fits. */
  example: string;
  evaluate: (first: Vector, second: Vector, third: Vector) => Vector;
}

/** A quotient has no last decimal place; it and the sums over it are exact to this one. */
export const QUOTIENT_PLACES = 10;
/** The smallest double is 5e-324. */
const MAX_DOUBLE_PLACES = 324;
const RESIDUE_TOLERANCE = 4 * Number.EPSILON;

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
  const values = combineValues(left.values, right.values, (dividend, divisor) =>
    divisor === 0 ? NaN : dividend / divisor,
  );
  return createVector(values, Infinity);
}

/** Makes 0.3 / 0.1 exactly 3 and leaves 1 / 3 as it is. Results without a division are already exact. */
export function removeResidue({ values, decimalPlaces }: Vector): Float64Array {
  if (decimalPlaces !== Infinity) return values;
  return values.map((value) => {
    const rounded = roundToPlaces(value, QUOTIENT_PLACES);
    return Math.abs(rounded - value) <= RESIDUE_TOLERANCE * Math.max(1, Math.abs(value)) ? rounded : value;
  });
}

/** Halves round away from zero, as in a spreadsheet: 1.005 becomes 1.01. */
function roundHalfUp(value: number, places: number): number {
  const scaled = Number((Math.abs(value) * 10 ** places).toPrecision(15));
  return (
    Math.sign(value) *
    (scaled < Number.MAX_SAFE_INTEGER ? Number(`${Math.round(scaled)}e${-places}`) : Math.abs(value))
  );
}

function roundVector(vector: Vector, places = createVector(Float64Array.of(0))): Vector {
  const wholePlaces = places.values.map((count) => Math.min(Math.trunc(count), QUOTIENT_PLACES));
  const decimalPlaces = wholePlaces.reduce((most, count) => (count > most ? count : most), 0);
  return createVector(combineValues(vector.values, wholePlaces, roundHalfUp), decimalPlaces);
}

/** Numbers texts so that those equal regardless of letter case get the same number. A blank equals "". */
function encodeTexts({ values, labels }: Vector, codesByText: Map<string, number>): Float64Array {
  const codes = labels.map((label) => {
    const text = label.toLowerCase();
    if (!codesByText.has(text)) codesByText.set(text, codesByText.size);
    return codesByText.get(text)!;
  });
  return values.map((index) => codes[index]!);
}

function createComparison(outcomes: readonly [number, number, number], example: string): Operation {
  const isEquality = outcomes[0] === outcomes[2];
  return {
    signatures: {
      'number,number': 'condition',
      'date,date': 'condition',
      ...(isEquality && { 'text,text': 'condition' }),
    },
    example,
    evaluate: (left, right) => {
      const codesByText = new Map<string, number>();
      const toNumbers = (vector: Vector) =>
        vector.labels.length > 0 ? encodeTexts(vector, codesByText) : removeResidue(vector);
      return createVector(compareValues(toNumbers(left), toNumbers(right), outcomes));
    },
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

export const FUNCTIONS: Record<string, Operation> = {
  if: {
    signatures: {
      'condition,number,number': 'number',
      'condition,text,text': 'text',
      'condition,date,date': 'date',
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
    signatures: { number: 'condition', text: 'condition', date: 'condition' },
    example: 'if(isblank([cost]), 0, [cost])',
    evaluate: ({ values, labels }) =>
      createVector(
        values.map((value) => Number(Number.isNaN(value) || (labels.length > 0 && labels[value] === ''))),
      ),
  },
  not: {
    signatures: { condition: 'condition' },
    example: 'not(isblank([cost]))',
    evaluate: ({ values }) => createVector(values.map((value) => 1 - value)),
  },
};

export const OPERATIONS = new Map(Object.entries({ ...OPERATORS, ...FUNCTIONS }));
