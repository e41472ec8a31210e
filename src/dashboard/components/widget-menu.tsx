import IconDots from '@tabler/icons-react-native/IconDots';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WidgetResult } from '@core/queries/results';

import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { MountOnOpen } from '@/components/ui/mount-on-open';
import { useResultDescription } from '@/hooks/use-result-description';

import type { ValueAction } from '../details/value-details';
import { type ActionTarget, useValueActions } from '../hooks/use-value-actions';
import { useWidgetTitle } from '../hooks/use-widget-title';

interface MenuSheetProps {
  title: string;
  result: WidgetResult;
  actions: ValueAction[];
  isOpen: boolean;
  onClose: () => void;
}

function MenuSheet({ result, actions, ...sheetProps }: MenuSheetProps) {
  const { t } = useTranslation('charts');
  const caption = useResultDescription()(result);
  return (
    <ActionSheet
      {...sheetProps}
      subtitle={caption.restriction || result.applied.length > 0 ? caption.filters : undefined}
      actions={actions.map((action) => ({
        ...action,
        description: action.isDisabled ? t('states.offline') : undefined,
      }))}
    />
  );
}

export const WidgetMenu = memo(function WidgetMenu(target: ActionTarget) {
  const { widget, result } = target.snapshot;
  const { t } = useTranslation('charts');
  const [isOpen, setIsOpen] = useState(false);
  const title = useWidgetTitle()(widget);
  const actions = useValueActions(target)(null);
  if (actions.length === 0) return null;

  return (
    <>
      <IconButton icon={IconDots} label={t('actions.menu', { title })} onPress={() => setIsOpen(true)} />
      <MountOnOpen isOpen={isOpen}>
        <MenuSheet
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          title={title}
          result={result}
          actions={actions}
        />
      </MountOnOpen>
    </>
  );
});
