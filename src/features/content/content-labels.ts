import { useStrings, type StringKey } from '@/i18n/i18n';
import { DISTRICT_NAMES } from '@/lib/city';

import { taxonomyStrings } from './taxonomy.i18n';

function isTaxonomyValue(value: string): value is StringKey<typeof taxonomyStrings> {
  return (taxonomyStrings.keys as string[]).includes(value);
}

/** Names a category, subcategory, tag or theme. A value from a newer server is "Other". */
export function useTaxonomyLabel(): (value: string) => string {
  const t = useStrings(taxonomyStrings);
  return (value) => t(isTaxonomyValue(value) ? value : 'other');
}

export function getDistrictName(district: string | undefined): string | undefined {
  return district && DISTRICT_NAMES[district];
}
