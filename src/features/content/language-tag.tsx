import type { ReactNode } from 'react';

import type { Language } from '@/api/types';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { Row } from '@/ui/primitives';
import { Tag } from '@/ui/tag';

import { contentStrings } from './content.i18n';

/** "Only in English" or "Nur auf Deutsch"; undefined if the item is in the app's language. */
export function useLanguageLabel(lang: Language): string | undefined {
  const t = useStrings(contentStrings);
  return useLanguage() === lang ? undefined : t(`onlyIn_${lang}`);
}

export function LanguageTag({ lang }: { lang: Language }): ReactNode {
  const label = useLanguageLabel(lang);
  return label ? (
    <Row>
      <Tag label={label} />
    </Row>
  ) : null;
}
