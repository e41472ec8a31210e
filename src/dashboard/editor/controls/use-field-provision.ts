import { useEffect } from 'react';

import { type Dataset, listFieldRenames, listFields } from '@core/datasets/datasets';
import { createNameMapper, mapFormulaFields } from '@core/datasets/field-references';
import { appendSuffix, type Field, findField } from '@core/datasets/fields';
import { canModify } from '@core/workspaces/permissions';

import { useWorkspace } from '@/contexts/workspace-context';
import { useDataset } from '@/hooks/use-datasets';
import { useWrite } from '@/hooks/use-write';
import { saveCalculatedField } from '@/services/calculated-fields';

/** A calculated field that a chart needs. */
interface FieldRequest {
  name: string;
  /** A new field gets the first. An existing field with any of them serves as well. */
  formulas: [string, ...string[]];
}

export interface FieldProvision {
  datasetId: string | null;
  /** The fields that the form knows. `onReady` waits until the new ones are among them. */
  fields: readonly Field[];
  requests: readonly FieldRequest[];
  /** `names` are parallel to `requests`. */
  onReady: (names: string[]) => void;
}

function findExistingName(dataset: Dataset, { formulas }: FieldRequest): string | undefined {
  const toName = createNameMapper(listFieldRenames(dataset));
  return dataset.calculatedFields.find(({ formula }) => formulas.includes(mapFormulaFields(formula, toName)))
    ?.name;
}

async function addField(dataset: Dataset, request: FieldRequest): Promise<string> {
  let { name } = request;
  for (let count = 2; findField(listFields(dataset), name); count++)
    name = appendSuffix(request.name, ` ${count}`);
  await saveCalculatedField({ datasetId: dataset.id, name, formula: request.formulas[0] });
  return name;
}

/** Finds the requested fields in the dataset, and adds those that it lacks. */
export function useFieldProvision({ datasetId, fields, requests, onReady }: FieldProvision) {
  const actor = useWorkspace();
  const dataset = useDataset(datasetId).data;
  const {
    data: names,
    isPending,
    mutate,
    reset,
  } = useWrite(async (target: Dataset) => {
    const providedNames: string[] = [];
    for (const request of requests)
      providedNames.push(findExistingName(target, request) ?? (await addField(target, request)));
    return providedNames;
  });

  useEffect(() => {
    if (!names?.every((name) => findField(fields, name))) return;
    reset();
    onReady(names);
  }, [names, fields, reset, onReady]);

  const missingNames = requests
    .filter((request) => dataset && !findExistingName(dataset, request))
    .map(({ name }) => name);
  return {
    missingNames,
    isBusy: isPending || names !== undefined,
    /** Undefined if a field is missing and the user may not add it. */
    provideFields:
      dataset && (missingNames.length === 0 || canModify(actor, dataset)) ? () => mutate(dataset) : undefined,
  };
}
