import type { Group } from '@core/results';

import type { ValueAction } from '../details/value-details';
import type { WidgetPresenter } from '../widget-presenter';

export interface WidgetViewProps {
  presenter: WidgetPresenter;
  isFullScreen?: boolean;
  /** Null stands for the widget as a whole. */
  getActions: (group: Group | null) => ValueAction[];
  onDrill?: (group: Group) => void;
}
