export const DatasetsScreen = () => null;
