import type { ReactNode } from 'react';

import { journeyStrings } from '@/features/journeys/journeys.i18n';
import { plannerStrings } from '@/features/journeys/planner.i18n';
import { RecentJourneyCard } from '@/features/journeys/recent-journey-card';
import {
  MAX_RECENT_JOURNEYS,
  useRecentJourneys,
  useRemoveJourney,
} from '@/features/journeys/recent-journeys';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { Box, Text } from '@/ui/primitives';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { SourceNote } from '@/ui/source-note';
import { StateView } from '@/ui/state-view';

export function RecentJourneysScreen({ navigation }: ScreenProps<'RecentJourneys'>): ReactNode {
  const t = useStrings(journeyStrings);
  const tPlanner = useStrings(plannerStrings);
  const recentJourneys = useRecentJourneys();
  const removeJourney = useRemoveJourney();

  return (
    <ScreenScrollView>
      <ScreenHeader title={t('recentJourneys')} />
      {recentJourneys?.length === 0 ? (
        <StateView
          icon="routes"
          title={t('noRecentTitle')}
          message={t('noRecentMessage')}
          action={{
            label: tPlanner('title'),
            icon: 'directions',
            onPress: () => navigation.push('JourneyPlanner'),
          }}
        />
      ) : (
        <Box padding="l" paddingTop="s" gap="s">
          {recentJourneys?.map((recentJourney) => (
            <RecentJourneyCard
              key={recentJourney.id}
              plan={recentJourney.plan}
              onPress={() => navigation.push('JourneyDetail', { plan: recentJourney.plan })}
              onRemove={() => removeJourney(recentJourney)}
            />
          ))}
          <Text variant="caption" marginTop="s">
            {t('recentLimit', { count: MAX_RECENT_JOURNEYS })}
          </Text>
          <SourceNote padding="none" />
        </Box>
      )}
    </ScreenScrollView>
  );
}
