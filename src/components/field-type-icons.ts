import type { Icon } from '@tabler/icons-react-native';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconCalendarTime from '@tabler/icons-react-native/IconCalendarTime';
import IconHash from '@tabler/icons-react-native/IconHash';
import IconTag from '@tabler/icons-react-native/IconTag';

import type { FieldType } from '@core/datasets/fields';

export const FIELD_TYPE_ICONS: Record<FieldType, Icon> = {
  text: IconTag,
  number: IconHash,
  date: IconCalendar,
  datetime: IconCalendarTime,
};
