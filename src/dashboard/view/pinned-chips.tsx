import { useState } from 'react';

import type { Field } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';

import { GlobalValueChip } from '@/components/filters/global-value-chip';
import { findSelection, isEffective, setSelection } from '@/components/filters/selections';
import type { SheetPage } from '@/components/filters/sheet-page';
import { Chip } from '@/components/ui/chip';
import type { FilterTarget } from '@/hooks/use-facets';
import { useFilterDescription } from '@/hooks/use-filter-description';

interface PinnedChipsProps {
  fields: readonly Field[];
  target: FilterTarget;
  /** Of every scope. */
  filters: Filter[];
  onChange: (filters: Filter[]) => void;
  onOpenPage: (page: SheetPage) => void;
}

/** A chip for each pinned field. Text values are picked in a pop-up; all else opens the field's page in the sheet. */
export function PinnedChips({ fields, target, filters, onChange, onOpenPage }: PinnedChipsProps) {
  const describeFilter = useFilterDescription();
  const [openFieldName, setOpenFieldName] = useState<string | null>(null);
  const selections = filters.filter(({ scope }) => scope === 'local');
  const inherited = filters.filter(({ scope }) => scope !== 'local');

  function selectValues(field: Field, selection: Filter | undefined) {
    const filter: Filter | undefined =
      selection && isEffective(selection) ? { ...selection, scope: 'local' } : undefined;
    onChange([...inherited, ...setSelection(selections, field, filter)]);
  }

  return fields.map(({ name, type }) => {
    const field = { name, type };
    const selection = findSelection(selections, field);
    if (type === 'text' && (selection?.op ?? 'in') === 'in') {
      return (
        <GlobalValueChip
          key={name}
          isPinned
          field={field}
          query={{ ...target, filters: inherited, selections, metric: 'lead' }}
          selection={selection}
          isOpen={name === openFieldName}
          onOpenChange={(isOpen) => setOpenFieldName(isOpen ? name : null)}
          onChange={(nextSelection) => selectValues(field, nextSelection)}
          onSearch={() => {
            setOpenFieldName(null);
            onOpenPage({ name: 'field', field, isSearchFocused: true });
          }}
        />
      );
    }
    return (
      <Chip
        key={name}
        label={selection ? describeFilter(selection) : name}
        isSelected={selection !== undefined}
        hasChevron={!selection}
        onPress={() => onOpenPage({ name: 'field', field })}
        onRemove={selection && (() => selectValues(field, undefined))}
      />
    );
  });
}
