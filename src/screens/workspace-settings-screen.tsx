export const WorkspaceSettingsScreen = () => null;
