import IconPhoto from '@tabler/icons-react-native/IconPhoto';

import type { StaticWidgetModule } from '../widget-module';
import { CAPTION_OPTION, CaptionField, PictureField } from './image-form';
import { ImageThumbnail } from './image-thumbnail';
import { ImageView } from './image-view';

export const IMAGE_MODULE: StaticWidgetModule = {
  kind: 'static',
  icon: IconPhoto,
  accent: 'amber',
  sketch: {
    fill: 'M2 38L24 12L40 30L50 20L70 38ZM54 8A6 6 0 1 0 66 8A6 6 0 1 0 54 8',
    stroke: 'M2 38L24 12L40 30L50 20L70 38',
  },
  typicalHeight: 238,
  View: ImageView,
  Thumbnail: ImageThumbnail,
  form: {
    Fields: PictureField,
    Options: CaptionField,
    textOptions: { caption: CAPTION_OPTION },
    isComplete: ({ imageUrl }) => imageUrl !== null,
  },
};
