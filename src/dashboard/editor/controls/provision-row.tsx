import type { Icon } from '@tabler/icons-react-native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';

import { type FieldProvision, useFieldProvision } from './use-field-provision';

/** A button that sets a chart up with calculated fields. It names those that it will add to the dataset. */
export function ProvisionRow({ icon, title, ...provision }: FieldProvision & { icon: Icon; title: string }) {
  const { t } = useTranslation('plots');
  const { missingNames, isBusy, provideFields } = useFieldProvision(provision);
  const hint = t(provideFields ? 'form.addsFields' : 'form.needsFields', {
    count: missingNames.length,
    names: missingNames.join(', '),
  });
  return (
    <FormField isLabelHidden label={title} hint={missingNames.length > 0 ? hint : undefined}>
      <Button
        variant="outline"
        icon={icon}
        label={title}
        isBusy={isBusy}
        isDisabled={!provideFields}
        onPress={() => provideFields?.()}
      />
    </FormField>
  );
}
