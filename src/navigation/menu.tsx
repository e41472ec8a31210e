import { StackActions, useNavigation } from '@react-navigation/native';
import IconArrowsExchange from '@tabler/icons-react-native/IconArrowsExchange';
import IconBell from '@tabler/icons-react-native/IconBell';
import IconBuilding from '@tabler/icons-react-native/IconBuilding';
import IconCompass from '@tabler/icons-react-native/IconCompass';
import IconDatabase from '@tabler/icons-react-native/IconDatabase';
import IconHome from '@tabler/icons-react-native/IconHome';
import IconLayoutDashboard from '@tabler/icons-react-native/IconLayoutDashboard';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { hasPermission } from '@core/workspaces/permissions';

import { Text } from '@/components/ui/text';
import { InitialDisc } from '@/components/workspaces/initial-disc';
import { useSession } from '@/contexts/session-context';
import { useOptionalWorkspace } from '@/contexts/workspace-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { closeMenu } from '@/stores/menu-store';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { ROUTE_PERMISSIONS } from '@/lib/routes';
import { MenuRow } from './menu-row';

const MENU_ICONS = {
  Portal: IconHome,
  Alerts: IconBell,
  Dashboards: IconLayoutDashboard,
  Datasets: IconDatabase,
  Explore: IconCompass,
  Editor: IconPlus,
  Members: IconUsers,
  WorkspaceSettings: IconBuilding,
  WorkspacePicker: IconArrowsExchange,
  Settings: IconSettings,
};
type MenuRouteName = keyof typeof MENU_ICONS;

const MENU_SECTIONS: MenuRouteName[][] = [
  ['Portal', 'Alerts', 'Dashboards', 'Datasets', 'Explore', 'Editor'],
  ['Members', 'WorkspaceSettings', 'WorkspacePicker'],
  ['Settings'],
];

function MenuHeading() {
  const { t } = useTranslation(['shell', 'common']);
  const styles = useStyles();
  const { email } = useSession();
  const activeWorkspace = useOptionalWorkspace();
  const title = activeWorkspace?.workspace.name ?? t('appName');
  return (
    <View style={styles.heading}>
      <InitialDisc name={title} />
      <View style={styles.fill}>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {activeWorkspace
            ? `${t(`common:role.${activeWorkspace.role}`)} · ${activeWorkspace.member.displayName}`
            : email}
        </Text>
      </View>
    </View>
  );
}

export function Menu() {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const navigation = useNavigation();
  const role = useOptionalWorkspace()?.role;
  const isOffline = useIsOffline();
  const currentRouteName = navigation.getState()?.routes.at(-1)?.name;

  function isPermitted(routeName: MenuRouteName): boolean {
    const permission = ROUTE_PERMISSIONS[routeName];
    return permission === null || (role !== undefined && hasPermission(role, permission));
  }

  function openRoute(routeName: MenuRouteName) {
    closeMenu();
    // Each new dashboard gets an editor of its own; any other screen is returned to if it is already open.
    if (routeName === 'Editor') navigation.dispatch(StackActions.push(routeName));
    else navigation.navigate(routeName, undefined, { pop: true });
  }

  const sections = MENU_SECTIONS.map((section) => section.filter(isPermitted)).filter(
    (section) => section.length > 0,
  );
  return (
    <SafeAreaView
      role="navigation"
      aria-label={t('menu.title')}
      edges={['top', 'right', 'bottom']}
      style={styles.fill}
    >
      <MenuHeading />
      <ScrollView>
        {sections.map((section) => (
          <View key={section.join()} style={styles.section}>
            {section.map((routeName) => (
              <MenuRow
                key={routeName}
                icon={MENU_ICONS[routeName]}
                label={
                  routeName === 'WorkspacePicker' && !role
                    ? t('workspaces.title')
                    : t(`menu.routes.${routeName}`)
                }
                isCurrent={routeName === currentRouteName && routeName !== 'Editor'}
                disabledReason={
                  routeName === 'Editor' && isOffline ? t('offline.needsConnection') : undefined
                }
                onPress={() => openRoute(routeName)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  section: { gap: spacing.xs, padding: spacing.sm, borderTopWidth: 1, borderColor: colors.rule },
}));
