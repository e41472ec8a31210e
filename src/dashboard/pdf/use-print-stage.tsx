import { type ReactNode, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useLayoutSize } from '@/hooks/use-layout-size';
import { PRINT_THEME } from '@/theme/themes';
import { ThemeContext } from '@/theme/use-theme';

import { PageBreakContext } from '../charts/page-breaks';
import type { Picture } from './report';

/** Lays out `content` at `width` layout points, out of sight, and takes its picture. */
export type CaptureView = (content: ReactNode, width: number) => Promise<Picture>;

interface Job {
  key: number;
  content: ReactNode;
  width: number;
  resolve: (picture: Picture) => void;
  reject: (error: unknown) => void;
}

/** Pixels per layout point, whatever the screen has. On paper that is about 300 dots per inch. */
const PIXEL_RATIO = 3;
/** Bounds the memory of one bitmap to 48 MB. */
const MAX_PIXEL_COUNT = 12_000_000;
/** A chart draws itself once it knows its size, so the layout must have stood still for a few frames. */
const SETTLE_DELAY_MS = 80;
/** A PDF holds a JPEG as it is, whereas a PNG would have to be decoded and compressed again in JavaScript. */
const CAPTURE_OPTIONS = { format: 'jpg', quality: 0.95, result: 'base64', useRenderInContext: true } as const;

function measureTop(view: View, container: View): Promise<number> {
  return new Promise((resolve, reject) =>
    view.measureLayout(
      container,
      (_left, top) => resolve(top),
      () => reject(new Error('measureLayout failed')),
    ),
  );
}

function CaptureFrame({ job: { content, width, resolve, reject } }: { job: Job }) {
  const frameRef = useRef<View>(null);
  const { height, layoutProps } = useLayoutSize();
  const [breakViews] = useState(() => new Set<View>());
  const addBreakView = useCallback(
    (view: View | null) => {
      if (view) breakViews.add(view);
    },
    [breakViews],
  );

  const takePicture = useEffectEvent(async (): Promise<Picture> => {
    const tops = await Promise.all(
      Array.from(breakViews, (view) => measureTop(view, layoutProps.ref.current!)),
    );
    const breaks = tops.filter((top) => top > 0).map((top) => top / height);
    const base64 = await captureRef(frameRef, CAPTURE_OPTIONS);
    return { format: 'jpg', base64, breaks: breaks.sort((first, second) => first - second) };
  });
  useEffect(() => {
    if (height === 0) return;
    const timer = setTimeout(() => void takePicture().then(resolve, reject), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [height, resolve, reject]);

  const zoom = Math.min(PIXEL_RATIO, Math.sqrt(MAX_PIXEL_COUNT / (width * height))) / PixelRatio.get();
  return (
    <View
      ref={frameRef}
      collapsable={false}
      style={[styles.frame, { width: zoom * width, height: zoom * height }]}
    >
      <View
        {...layoutProps}
        collapsable={false}
        style={[styles.content, { width, transform: [{ scale: zoom }] }]}
      >
        <ErrorBoundary fallback={null} onError={reject}>
          <PageBreakContext value={addBreakView}>{content}</PageBreakContext>
        </ErrorBoundary>
      </View>
    </View>
  );
}

/** Takes pictures of views, one at a time and in print colours. The caller must render `stage`, which takes no room. */
export function usePrintStage(): { stage: ReactNode; captureView: CaptureView } {
  const [[job], setJobs] = useState<Job[]>([]);
  const jobCountRef = useRef(0);

  const captureView: CaptureView = (content, width) => {
    const key = jobCountRef.current++;
    return new Promise<Picture>((resolve, reject) =>
      setJobs((jobs) => [...jobs, { key, content, width, resolve, reject }]),
    ).finally(() => setJobs((jobs) => jobs.filter((other) => other.key !== key)));
  };

  const stage = (
    <View aria-hidden style={styles.stage}>
      <ThemeContext value={PRINT_THEME}>{job && <CaptureFrame key={job.key} job={job} />}</ThemeContext>
    </View>
  );
  return { stage, captureView };
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', width: 0, height: 0, overflow: 'hidden', pointerEvents: 'none' },
  frame: { position: 'absolute', backgroundColor: PRINT_THEME.colors.card },
  content: { position: 'absolute', minHeight: 1, transformOrigin: 'top left' },
});
