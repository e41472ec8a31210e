import type { Group } from '@core/queries/results';

import type { ValueAction } from '../details/value-details';
import type { WidgetPresenter } from '../widget-presenter';

export interface WidgetViewProps {
  presenter: WidgetPresenter;
  isFullScreen?: boolean;
  /** For an image: leaves out what only a tap could use. */
  isStatic?: boolean;
  /** Null stands for the widget as a whole. */
  getActions: (group: Group | null) => ValueAction[];
  onDrill?: (group: Group) => void;
}
