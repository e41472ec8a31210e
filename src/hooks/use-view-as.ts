import { CommonActions, useNavigation } from '@react-navigation/native';

import type { MemberSummary } from '@core/api/access';

import { useViewAsStore } from '@/stores/view-as-store';

/** Opens a member's portal, and returns from it to the screen that opened it. */
export function useViewAs() {
  const navigation = useNavigation();

  function startViewAs(viewedMember: MemberSummary) {
    const returnRoutes = navigation.getState()?.routes.map(({ name, params }) => ({ name, params })) ?? [];
    navigation.reset({ routes: [{ name: 'Portal' }] });
    useViewAsStore.setState({ viewedMember, returnRoutes });
  }

  function stopViewAs() {
    const { returnRoutes: routes } = useViewAsStore.getState();
    useViewAsStore.setState({ viewedMember: null });
    navigation.dispatch(CommonActions.reset({ routes }));
  }

  return { startViewAs, stopViewAs };
}
