import { PortalHost } from '@rn-primitives/portal';

import { ToastHost } from './toast';

/** Draws sheets, dialogs, pop-ups and toasts. Mount it once, after the navigator and inside the providers. */
export function OverlayHost() {
  return (
    <>
      <PortalHost />
      <ToastHost />
    </>
  );
}
