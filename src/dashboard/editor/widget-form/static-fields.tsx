import type { StaticWidgetModule } from '../../widgets/widget-module';
import { TitleField } from './title-field';
import type { WidgetForm } from './use-widget-form';

interface StaticFieldsProps {
  form: WidgetForm;
  sections: StaticWidgetModule['form'];
  dashboardId: string;
}

/** The form of a type that reads no dataset. */
export function StaticFields({ form, sections: { Fields, Options }, dashboardId }: StaticFieldsProps) {
  const { definition, control, setDefinition } = form;
  if (!definition) return null;
  const sectionProps = { definition, control, dashboardId, onChange: setDefinition };
  return (
    <>
      {Fields && <Fields {...sectionProps} />}
      <TitleField form={form} />
      {Options && <Options {...sectionProps} />}
    </>
  );
}
