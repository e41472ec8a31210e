import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconMinus from '@tabler/icons-react-native/IconMinus';
import { sort } from 'd3-array';

import type { TextFacet } from '@core/api/facets';

import { Chip } from '@/components/ui/chip';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { truncateText } from '@core/common/truncate-text';

import { ChipGroup } from './chip-group';
import { FigureBar } from './figure-bar';
import { getPickedValues, type SelectionProps, toggleValue } from './selections';
import { useFigureLabels } from './use-figure-labels';
import { getMaxMagnitude, getShownNumber } from './value-rows';

/** About two lines. */
const MAX_LABEL_LENGTH = 52;
const BAR_WIDTH = 20;

/** Every value of a field that has few, each with its figure. */
export function ValueChips({ facet, selection, onChange }: SelectionProps & { facet: TextFacet }) {
  const { describeValue } = useFilterDescriber();
  const getFigureLabels = useFigureLabels();
  const pickedValues = getPickedValues(selection);
  const pickedIcon = selection?.exclude ? IconMinus : IconCheck;
  // A picked value may have left the data since, and still needs a chip to unpick it.
  const absentValues = pickedValues
    .filter((picked) => !facet.values.some(({ value }) => value === picked))
    .map((value) => ({ value, count: 0 }));
  const chips = sort([...facet.values, ...absentValues], ({ value }) => value === null);

  return (
    <ChipGroup>
      {chips.map(({ value, ...figures }) => {
        const label = describeValue(value);
        const { figureText, accessibilityLabel, hasNoRows } = getFigureLabels(label, figures);
        const isPicked = pickedValues.includes(value);
        return (
          <Chip
            key={JSON.stringify(value)}
            role="checkbox"
            label={truncateText(label, MAX_LABEL_LENGTH)}
            detail={figureText}
            trailing={
              figureText !== undefined && (
                <FigureBar
                  value={getShownNumber(figures)}
                  maxMagnitude={getMaxMagnitude(chips)}
                  width={BAR_WIDTH}
                  isPicked={isPicked}
                />
              )
            }
            accessibilityLabel={accessibilityLabel}
            icon={isPicked ? pickedIcon : undefined}
            isSelected={isPicked}
            isDimmed={hasNoRows}
            onPress={() => {
              onChange(toggleValue(facet, selection, value));
            }}
          />
        );
      })}
    </ChipGroup>
  );
}
