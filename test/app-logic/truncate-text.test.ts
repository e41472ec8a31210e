import { fitText, fitTwoLines } from '@/utils/fit-text';
import { estimateTextWidth } from '@/utils/text-width';
import { truncateText } from '@core/common/truncate-text';
import { describe, expect, it } from 'vitest';

const LONG_NAME = 'Northern Distribution Centre, loading bay 12';

describe('truncateText', () => {
  it('leaves text of the maximum length unchanged', () => {
    expect(truncateText('North', 5)).toBe('North');
  });

  it('keeps the start and the end', () => {
    expect(truncateText(LONG_NAME, 16)).toBe('Northern…bay 12');
  });

  it('splits no surrogate pair', () => {
    expect(truncateText('🌾'.repeat(9), 5)).toBe('🌾🌾🌾…🌾');
  });
});

describe('fitText', () => {
  it('leaves text that fits unchanged', () => {
    expect(fitText('North', 100, 12)).toBe('North');
  });

  it('shortens text to the width', () => {
    expect(estimateTextWidth(fitText(LONG_NAME, 100, 12), 12)).toBeLessThanOrEqual(100);
  });
});

it.each([
  ['Trail tent', /^Trail tent$/],
  ['Prairie sleeping bag Pro', /^Prairie sleeping\nbag Pro$/],
  ['Niederlassung Mönchengladbach Hauptbahnhof 12', /^Niederlassung\nMön.*….*12$/],
])('fitTwoLines wraps "%s" between words', (text, expected) => {
  expect(fitTwoLines(text, 110, 12)).toMatch(expected);
});
