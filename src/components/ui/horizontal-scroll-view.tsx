import type { Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** A row that scrolls sideways. Only a browser shows its scroll bar, which a mouse needs. */
export function HorizontalScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return <ScrollView horizontal showsHorizontalScrollIndicator={Platform.OS === 'web'} {...props} />;
}
