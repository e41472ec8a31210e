import { useTranslation } from 'react-i18next';

import type { Restriction } from '@core/access/row-rules';
import { describeRestriction, replaceOwnEmail } from '@core/captions/describe-restriction';
import type { Filter } from '@core/queries/filters';
import { MAX_APPLIED_VALUES } from '@core/queries/results';

import { useFilterDescriber } from '@/hooks/use-filter-description';

export function useRuleWording() {
  const { t } = useTranslation('access');
  const { t: translateCaptions } = useTranslation('captions');
  const briefDescriber = useFilterDescriber();
  const { describeFilter } = useFilterDescriber(MAX_APPLIED_VALUES);
  return {
    /** "East only" */
    describeMark: (restriction: Restriction | undefined) =>
      describeRestriction(restriction, { ...briefDescriber, t: translateCaptions }),
    /** "Region: East · Channel: Online" */
    describeRule: (filters: readonly Filter[]) =>
      filters.map((filter) => describeFilter(replaceOwnEmail(filter, t('rules.ownEmail')))).join(' · ') ||
      t('rules.allRows'),
  };
}
