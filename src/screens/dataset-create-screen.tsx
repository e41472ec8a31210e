export const DatasetCreateScreen = () => null;
