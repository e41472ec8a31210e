import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { type Language, LANGUAGES } from '@core/common/languages';

/** Each language is named in itself, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', de: 'Deutsch', es: 'Español' };

interface LanguageState {
  /** Null until the user chooses; the device's language applies until then. */
  chosenLanguage: Language | null;
  setLanguage: (language: Language) => void;
}

export const useLanguageStore = create<LanguageState>()(
  persist(
    (set) => ({
      chosenLanguage: null,
      setLanguage: (language) => set({ chosenLanguage: language }),
    }),
    { name: 'preferences/language', version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

const deviceLocales = getLocales();
const deviceLanguage = deviceLocales.map((locale) => locale.languageCode).find(isLanguage) ?? 'en';

export function selectLanguage(state: LanguageState): Language {
  return state.chosenLanguage ?? deviceLanguage;
}

export function useLanguage(): Language {
  return useLanguageStore(selectLanguage);
}

/** The device's regional variant of `language` (such as en-GB), which decides date order and separators. */
export function getLocaleTag(language: Language): string {
  return deviceLocales.find((locale) => locale.languageCode === language)?.languageTag ?? language;
}
