import IconTypography from '@tabler/icons-react-native/IconTypography';

import type { StaticWidgetModule } from '../widget-module';
import { NOTE_OPTION, NoteField } from './text-form';
import { TextBlock, TextThumbnail, TextView } from './text-view';

export const TEXT_MODULE: StaticWidgetModule = {
  kind: 'static',
  icon: IconTypography,
  accent: 'emerald',
  sketch: { fill: 'M2 18H70V24H2ZM2 30H52V36H2Z', stroke: 'M3 6H36M3 8H36' },
  typicalHeight: 0,
  View: TextView,
  UnframedView: TextBlock,
  Thumbnail: TextThumbnail,
  form: { Options: NoteField, textOptions: { note: NOTE_OPTION }, isComplete: () => true },
};
