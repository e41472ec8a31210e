import { Portal } from '@rn-primitives/portal';
import { useEffect, useState } from 'react';

import { useModalLayer } from './modal-layers';
import { SHEET_ANIMATION, SheetPanel, type SheetProps } from './sheet-panel';

/**
 * A bottom sheet. Its children mount afresh on every opening, and a sheet opened later lies on top.
 *
 * The content is rendered by `OverlayHost`, so it sees the app-wide contexts (navigation, queries, session,
 * workspace) but not the route or a provider inside the calling screen. Put such a provider inside the sheet.
 */
export function Sheet(props: SheetProps) {
  const { isOpen } = props;
  const layerId = useModalLayer(isOpen);
  // Kept for the closing animation, since callers usually clear the sheet's data as they close it.
  const [lastOpenProps, setLastOpenProps] = useState<SheetProps | null>(null);
  const [opening, setOpening] = useState({ isOpen, count: 0 });

  if (isOpen && lastOpenProps !== props) setLastOpenProps(props);
  if (isOpen !== opening.isOpen) setOpening({ isOpen, count: opening.count + (isOpen ? 1 : 0) });

  const isClosing = !isOpen && lastOpenProps !== null;
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(setLastOpenProps, SHEET_ANIMATION.duration, null);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (lastOpenProps === null) return null;
  const name = `${layerId}-${opening.count}`;
  return (
    <Portal name={name}>
      <SheetPanel key={name} {...lastOpenProps} isOpen={isOpen} layerId={layerId} />
    </Portal>
  );
}
