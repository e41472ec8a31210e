import IconLayoutDashboard from '@tabler/icons-react-native/IconLayoutDashboard';

import type { Dashboard } from '@core/dashboards/dashboards';
import { isSupported } from '@core/widgets/stored-widgets';

import type { WidgetModule } from './widgets/widget-module';
import { WIDGET_MODULES } from './widgets/widget-modules';

/** A dashboard takes the icon and the accent of its first widget. */
export function getDashboardAppearance({ leadWidget }: Dashboard): Pick<WidgetModule, 'icon' | 'accent'> {
  return leadWidget && isSupported(leadWidget)
    ? WIDGET_MODULES[leadWidget.type]
    : { icon: IconLayoutDashboard, accent: 'emerald' };
}
