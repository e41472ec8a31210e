import IconPalette from '@tabler/icons-react-native/IconPalette';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '@core/common/languages';

import { Card } from '@/components/ui/card';
import { SegmentedField } from '@/components/ui/segmented-control';
import { useMailLanguageSync } from '@/hooks/use-mail-language';
import { LANGUAGE_NAMES, useLanguage, useLanguageStore } from '@/i18n/language-store';
import { APPEARANCES, useAppearanceStore } from '@/theme/appearance-store';

export function DisplayCard() {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const setLanguage = useLanguageStore((state) => state.setLanguage);
  const syncMailLanguage = useMailLanguageSync();
  const { appearance, setAppearance } = useAppearanceStore();
  return (
    <Card title={t('display')} icon={IconPalette}>
      <SegmentedField
        label={t('language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={(value) => {
          setLanguage(value);
          syncMailLanguage();
        }}
      />
      <SegmentedField
        label={t('appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`appearances.${value}`) }))}
        value={appearance}
        onChange={setAppearance}
      />
    </Card>
  );
}
