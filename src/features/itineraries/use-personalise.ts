import type { CuratedItinerary } from '@/api/types';
import { useLanguage, useStrings } from '@/i18n/i18n';
import type { ClockTime } from '@/lib/berlin-time';
import { useFeedback } from '@/ui/use-system-actions';

import { itineraryStrings } from './itineraries.i18n';
import { truncateName } from './itinerary';
import { useCreateItinerary } from './use-itineraries';

const START_TIMES_BY_THEME: Record<string, ClockTime> = { nightlife: '18:00' };

type Personalisation = {
  personalise: (source: CuratedItinerary, onCreated: (id: string) => void) => void;
  isPending: boolean;
};

/** Copies a curated itinerary into the user's own. */
export function usePersonalise(): Personalisation {
  const t = useStrings(itineraryStrings);
  const language = useLanguage();
  const { showSaved } = useFeedback();
  const { mutate, isPending } = useCreateItinerary();
  return {
    isPending,
    personalise: ({ id, title, theme, stops }, onCreated) => {
      const name = truncateName(title[language]);
      mutate(
        { sourceId: id, name, startTime: START_TIMES_BY_THEME[theme], stops },
        {
          onSuccess: (copy) => {
            if (!copy) return;
            showSaved(t('copied'));
            onCreated(copy.id);
          },
        },
      );
    },
  };
}
