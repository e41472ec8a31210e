import type { CallableInput } from '@core/api/callables';

import { getLocaleTag, selectLanguage, useLanguageStore } from '@/i18n/language-store';
import { callServer } from '@/lib/call-server';
import { commitWrite } from '@/lib/commit-write';
import { getDocumentRef } from '@/lib/firebase';

type InputInAppLanguage<Name extends 'saveAlert' | 'saveMailSettings'> = Omit<
  CallableInput<Name>,
  'language' | 'locale'
>;

/** Mail is written in the language in which its recipient last saved anything about it. */
function getMailLanguage() {
  const language = selectLanguage(useLanguageStore.getState());
  return { language, locale: getLocaleTag(language) };
}

export function saveAlert(input: InputInAppLanguage<'saveAlert'>): Promise<void> {
  return callServer('saveAlert', { ...input, ...getMailLanguage() });
}

export function saveMailSettings(input: InputInAppLanguage<'saveMailSettings'>): Promise<void> {
  return callServer('saveMailSettings', { ...input, ...getMailLanguage() });
}

export function deleteAlert(alertId: string): Promise<void> {
  return commitWrite((transaction) => {
    transaction.delete(getDocumentRef('alerts', alertId));
    return Promise.resolve();
  });
}
