export const DashboardsScreen = () => null;
