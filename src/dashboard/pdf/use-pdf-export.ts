import { useEffect, useRef, useState } from 'react';

import { useWorkspace } from '@/contexts/workspace-context';
import type { DashboardContent } from '@/hooks/use-dashboard';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useResultDescription } from '@/hooks/use-result-description';
import { useShare } from '@/hooks/use-share';
import type { ViewSnapshot } from '@/stores/view-state';

import { useWidgetTitle } from '../hooks/use-widget-title';
import { useWording } from '../hooks/use-wording';
import { usePrintStage } from './use-print-stage';

/** Shares the dashboard under `view` as a PDF. The caller renders `stage`. Unmounting cancels an export in progress. */
export function usePdfExport({ dashboard, widgets }: DashboardContent, view: ViewSnapshot) {
  const { stage, captureView } = usePrintStage();
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  const source = {
    ...useWording(),
    title: dashboard.title,
    workspaceName: useWorkspace().workspace.name,
    widgets,
    view,
    describeResult: useResultDescription(),
    getWidgetTitle: useWidgetTitle(),
    getErrorMessage: useErrorMessage(),
    captureView,
  };

  const mutation = useShare(async (signal: AbortSignal) => {
    async function reportProgress(nextFraction: number): Promise<void> {
      await new Promise((resolve) => setTimeout(resolve));
      if (signal.aborted) throw new Error('The PDF export was cancelled');
      setFraction(nextFraction);
    }
    // Imported on first use, which keeps the PDF and font libraries out of the app's start.
    const { sharePdf } = await import('./share-pdf');
    await sharePdf(source, reportProgress).catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
  });

  return {
    stage,
    /** From 0 to 1, or null unless an export is in progress. */
    progress: mutation.isPending ? fraction : null,
    start: () => {
      controllerRef.current = new AbortController();
      setFraction(0);
      mutation.mutate(controllerRef.current.signal);
    },
    cancel: () => {
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}
