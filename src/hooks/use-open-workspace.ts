import { useNavigation } from '@react-navigation/native';

import { selectWorkspace } from '@/stores/session-store';

/** Returns a function that opens a workspace's portal and closes every screen of the previous workspace. */
export function useOpenWorkspace(): (workspaceId: string) => void {
  const navigation = useNavigation();
  return (workspaceId) => {
    selectWorkspace(workspaceId);
    navigation.reset({ routes: [{ name: 'Portal' }] });
  };
}
