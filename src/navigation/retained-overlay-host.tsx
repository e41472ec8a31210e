import { use, useState } from 'react';

import { OverlayHost } from '@/components/ui/overlay-host';
import { SessionContext } from '@/contexts/session-context';
import { WorkspaceContext } from '@/contexts/workspace-context';

function useLastNonNull<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}

/** A sheet leaves the host one render after its screen unmounts, and needs its contexts until then. */
export function RetainedOverlayHost() {
  const session = useLastNonNull(use(SessionContext));
  const activeWorkspace = useLastNonNull(use(WorkspaceContext));
  return (
    <SessionContext value={session}>
      <WorkspaceContext value={activeWorkspace}>
        <OverlayHost />
      </WorkspaceContext>
    </SessionContext>
  );
}
