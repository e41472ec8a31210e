jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest performs no layout, and FlashList renders no item until it has measured a viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 48 }),
}));

// On Android, the date picker requires these native modules when it is imported.
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}Picker`, () => ({
    open: jest.fn(),
  }));
}

const { Platform, ReactNativeVersion, ScrollView, View } = require('react-native');

// The preset reports version 1000, for which the drawer falls back to the deprecated InteractionManager.
const { major, minor, patch } = ReactNativeVersion;
Platform.constants.reactNativeVersion = { major, minor, patch };

// Reanimated needs a view tag to observe a scroll offset, and the mocked ScrollView has none.
ScrollView.prototype.getScrollableNode = () => 1;

// A tooltip opens only once its anchor is measured, and Jest performs no layout.
View.prototype.measure = (onMeasure) => onMeasure(0, 0, 100, 44, 0, 0);

// React's development build captures a stack for every element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;
