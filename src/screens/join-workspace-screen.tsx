export const JoinWorkspaceScreen = () => null;
