import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that opens a workspace's portal and closes every other screen. The switch is part of the
 * navigation, so a screen with unsaved work can still ask first.
 */
export function useSwitchWorkspace(): (workspaceId: string) => void {
  const navigation = useNavigation();
  return (workspaceId) => navigation.reset({ routes: [{ name: 'Portal', params: { workspaceId } }] });
}
