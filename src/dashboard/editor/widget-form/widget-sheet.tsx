import type { Filter } from '@core/queries/filters';
import type { WidgetDefinition } from '@core/widgets/widgets';
import { useNavigation } from '@react-navigation/native';
import IconLayoutGridAdd from '@tabler/icons-react-native/IconLayoutGridAdd';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { Sheet } from '@/components/ui/sheet';

import { DataFields } from './data-fields';
import { PreviewLayout } from './preview-layout';
import { StaticFields } from './static-fields';
import { useWidgetForm } from './use-widget-form';
import { WidgetGallery } from './widget-gallery';

interface WidgetSheetProps {
  isOpen: boolean;
  /** Where an image is staged. A widget that has a query can be edited without one. */
  dashboardId?: string;
  /** The widget to edit, or null to add one. It is read once: give each opening its own `key`. */
  widget: WidgetDefinition | null;
  /** A dataset that the dashboard already uses. A new widget starts from it. */
  usedDatasetId?: string;
  /** The preview is drawn under them. */
  defaultFilters: Filter[];
  onSubmit: (definition: WidgetDefinition) => void;
  onClose: () => void;
}

export function WidgetSheet({
  isOpen,
  dashboardId,
  widget,
  usedDatasetId,
  defaultFilters,
  onSubmit,
  onClose,
}: WidgetSheetProps) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const form = useWidgetForm(widget, usedDatasetId);
  const [isGalleryShown, setIsGalleryShown] = useState(widget === null);
  const [isDiscardAsked, setIsDiscardAsked] = useState(false);

  function requestClose() {
    if (form.hasChanges) setIsDiscardAsked(true);
    else onClose();
  }

  function openDatasets() {
    onClose();
    navigation.navigate('Datasets');
  }

  const footer = (
    <ButtonRow>
      <Button label={t('common:cancel')} variant="outline" onPress={requestClose} />
      <Button
        label={t(widget ? 'common:apply' : 'common:add')}
        isDisabled={!form.canSubmit}
        onPress={() => form.submitForm(onSubmit)}
      />
    </ButtonRow>
  );

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={t(widget ? 'editWidget' : 'addWidget')}
        icon={widget ? IconPencil : IconLayoutGridAdd}
        isScrollable={isGalleryShown}
        footer={!isGalleryShown && footer}
        onBack={widget === null && !isGalleryShown ? () => setIsGalleryShown(true) : undefined}
        onClose={requestClose}
      >
        {isGalleryShown ? (
          <WidgetGallery
            recommendedTypes={form.recommendedTypes}
            onSelect={(type) => {
              form.selectType(type);
              setIsGalleryShown(false);
            }}
          />
        ) : (
          <PreviewLayout preview={form.canSubmit ? form.preview : null} filters={defaultFilters}>
            {form.widgetModule.kind === 'static' ? (
              dashboardId && (
                <StaticFields form={form} sections={form.widgetModule.form} dashboardId={dashboardId} />
              )
            ) : (
              <DataFields form={form} onOpenDatasets={openDatasets} />
            )}
          </PreviewLayout>
        )}
      </Sheet>
      <DiscardDialog
        isOpen={isOpen && isDiscardAsked}
        onDiscard={onClose}
        onCancel={() => setIsDiscardAsked(false)}
      />
    </>
  );
}
