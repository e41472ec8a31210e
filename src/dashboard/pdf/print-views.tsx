import { max } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/tokens';

import { usePageBreakRef } from '../charts/page-breaks';
import type { WidgetSnapshot } from '../widget-actions';
import { getQueryModule } from '../widgets/widget-modules';
import { LINE_HEIGHT_FACTOR, type Paragraph, PARAGRAPH_BLEED, type Picture } from './report';
import type { CaptureView } from './use-print-stage';

/** Layout points per PDF point. A chart's 11-point labels are printed at 8 points. */
const VIEW_SCALE = 1.4;

function ParagraphView({ text, width, fontSize, isBold, tone, isRightAligned }: Paragraph) {
  return (
    <View
      ref={usePageBreakRef()}
      style={{ width: VIEW_SCALE * width, paddingVertical: VIEW_SCALE * PARAGRAPH_BLEED }}
    >
      <Text
        allowFontScaling={false}
        tone={tone}
        weight={isBold ? 'semibold' : 'regular'}
        align={isRightAligned ? 'right' : 'left'}
        style={{ fontSize: VIEW_SCALE * fontSize, lineHeight: VIEW_SCALE * fontSize * LINE_HEIGHT_FACTOR }}
      >
        {text}
      </Text>
    </View>
  );
}

export function captureParagraphs(
  paragraphs: readonly Paragraph[],
  captureView: CaptureView,
): Promise<Picture> {
  return captureView(
    paragraphs.map((paragraph, index) => <ParagraphView key={index} {...paragraph} />),
    VIEW_SCALE * max(paragraphs, ({ width }) => width)!,
  );
}

/** The widget as its own type draws it on screen, `width` PDF points wide. */
export function captureWidget(
  snapshot: WidgetSnapshot,
  { title, width }: { title: string; width: number },
  captureView: CaptureView,
): Promise<Picture> {
  const { SharedImage, accent, printedDisplay = 'image' } = getQueryModule(snapshot.widget);
  return captureView(
    <View style={styles.withoutTilePadding}>
      <SharedImage
        snapshot={snapshot}
        title={title}
        accent={accent}
        display={printedDisplay}
        controls={undefined}
      />
    </View>,
    VIEW_SCALE * width,
  );
}

const styles = StyleSheet.create({ withoutTilePadding: { marginHorizontal: spacing.xxs - spacing.md } });
