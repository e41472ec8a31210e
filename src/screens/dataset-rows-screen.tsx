export const DatasetRowsScreen = () => null;
