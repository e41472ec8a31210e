export const DatasetImportScreen = () => null;
