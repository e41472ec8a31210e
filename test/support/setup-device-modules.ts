// With these two replaced, logic that formats or translates runs without React Native.
import { vi } from 'vitest';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', languageTag: 'en-US' }] }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: () => null, setItem: () => undefined },
}));
