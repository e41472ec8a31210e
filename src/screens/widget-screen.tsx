export const WidgetScreen = () => null;
