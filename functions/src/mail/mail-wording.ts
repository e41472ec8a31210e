import { alertWording as deAlerts } from '@core/alerts/strings/de';
import { alertWording as enAlerts } from '@core/alerts/strings/en';
import { alertWording as esAlerts } from '@core/alerts/strings/es';
import { captions as deCaptions } from '@core/captions/strings/de';
import { captions as enCaptions } from '@core/captions/strings/en';
import { captions as esCaptions } from '@core/captions/strings/es';
import { findings as deFindings } from '@core/findings/strings/de';
import { findings as enFindings } from '@core/findings/strings/en';
import { findings as esFindings } from '@core/findings/strings/es';
import { forecast as deForecast } from '@core/forecast/strings/de';
import { forecast as enForecast } from '@core/forecast/strings/en';
import { forecast as esForecast } from '@core/forecast/strings/es';
import type { MailSettings } from '@core/mail/mail-settings';
import { createFormatters } from '@core/wording/formatters';
import { wording as deWording } from '@core/wording/strings/de';
import { wording as enWording } from '@core/wording/strings/en';
import { wording as esWording } from '@core/wording/strings/es';
import type { Workspace } from '@core/workspaces/workspaces';
import { createInstance } from 'i18next';

import { getWallTime } from './schedule';

const i18n = createInstance();

void i18n.init({
  resources: {
    en: { ...enWording, alerts: enAlerts, captions: enCaptions, findings: enFindings, forecast: enForecast },
    de: { ...deWording, alerts: deAlerts, captions: deCaptions, findings: deFindings, forecast: deForecast },
    es: { ...esWording, alerts: esAlerts, captions: esCaptions, findings: esFindings, forecast: esForecast },
  },
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // `renderMail` escapes each whole text.
  interpolation: { escapeValue: false },
});

/** What the wording in `core/` needs, in a member's language and on the workspace's clock. */
export function createMailWording(
  { language, locale }: Pick<MailSettings, 'language' | 'locale'>,
  { fiscalYearStartMonth, timeZone }: Pick<Workspace, 'fiscalYearStartMonth' | 'timeZone'>,
) {
  const translator = i18n.cloneInstance({ lng: language });
  const formatters = createFormatters({ language, locale, fiscalYearStartMonth }, translator.t);
  return {
    translator,
    t: translator.getFixedT(null, 'charts'),
    formatters,
    formatTimestamp: (epochMs: number) => formatters.formatDate(getWallTime(epochMs, timeZone)),
  };
}
