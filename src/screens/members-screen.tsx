export const MembersScreen = () => null;
