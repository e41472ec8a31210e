import IconFilter from '@tabler/icons-react-native/IconFilter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import { Sheet } from '@/components/ui/sheet';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { MAX_FORM_WIDTH } from '@/theme/tokens';

import { type DraftEditorProps, DraftEditor } from './draft-editor';
import type { SheetPage } from './sheet-page';
import type { FigureSettings } from './sheet-toolbar';
import type { LastFacets } from './use-draft-facets';

/** On a tall phone, the controls below the header and the summary then lie within a thumb's reach of the bottom edge. */
const MAX_PHONE_SHEET_HEIGHT = 690;

interface FilterSheetProps extends DraftEditorProps {
  /** Null closes the sheet. */
  page: SheetPage | null;
  /** Offers filters by the metrics of a dataset. A dashboard's sheet always offers those of its widgets. */
  allowsMetricFilters?: boolean;
}

/** Edits a draft of `filters` beside live figures. The draft lives inside the sheet, so closing drops it. */
export function FilterSheet({ page, allowsMetricFilters = false, ...editorProps }: FilterSheetProps) {
  const { t } = useTranslation('filters');
  const { describeField } = useFilterDescriber();
  const { width, fontScale } = useWindowDimensions();
  const { source, onPageChange } = editorProps;
  const [settings, setSettings] = useState<FigureSettings>({
    metric: 'dashboardId' in source ? 'lead' : allowsMetricFilters ? 'rows' : undefined,
  });
  const [lastFacets] = useState<LastFacets>(() => new Map());

  function showOverview() {
    Keyboard.dismiss();
    onPageChange({ name: 'overview' });
  }

  const isOverview = page?.name === 'overview';
  return (
    <Sheet
      isOpen={page !== null}
      isScrollable={false}
      maxHeight={width < MAX_FORM_WIDTH ? MAX_PHONE_SHEET_HEIGHT * Math.max(1, fontScale) : undefined}
      icon={IconFilter}
      title={
        page?.name === 'field' ? describeField(page.field.name) : t(isOverview ? 'title' : 'fields.find')
      }
      onClose={() => onPageChange(null)}
      onBack={isOverview ? undefined : showOverview}
    >
      {page && (
        <DraftEditor
          {...editorProps}
          page={page}
          lastFacets={lastFacets}
          settings={settings}
          onSettingsChange={setSettings}
          onShowOverview={showOverview}
        />
      )}
    </Sheet>
  );
}
