import { useState, type ReactNode } from 'react';

import { EndpointForm } from '@/features/journeys/endpoint-form';
import { JourneyOptionsSkeleton } from '@/features/journeys/journey-option';
import { JourneyResults } from '@/features/journeys/journey-results';
import { journeyStrings } from '@/features/journeys/journeys.i18n';
import { plannerStrings } from '@/features/journeys/planner.i18n';
import { ProductsChip } from '@/features/journeys/products-chip';
import { RecentSearchList } from '@/features/journeys/recent-search-list';
import { ShortcutButtons } from '@/features/journeys/shortcut-buttons';
import { TimeChip, type JourneyTime } from '@/features/journeys/time-chip';
import { usePlannerEnds } from '@/features/journeys/use-planner-ends';
import { LocationBanner } from '@/features/location/location-banner';
import { updateSettings, useSettings } from '@/features/settings/settings-store';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { Chip, ChipRow } from '@/ui/chip';
import { Box } from '@/ui/primitives';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { SourceNote } from '@/ui/source-note';
import { StateView } from '@/ui/state-view';

export function JourneyPlannerScreen({
  navigation,
  route,
}: ScreenProps<'JourneyPlanner'>): ReactNode {
  const { departAt, ...chosenEnds } = route.params ?? {};
  const t = useStrings(plannerStrings);
  const tJourney = useStrings(journeyStrings);
  const products = useSettings((settings) => settings.productFilters);
  const stepFree = useSettings((settings) => settings.stepFree);
  const { from, to, resolved, isLocating } = usePlannerEnds(chosenEnds);
  const [time, setTime] = useState<JourneyTime | undefined>(
    departAt ? { mode: 'departAt', instant: departAt } : undefined,
  );

  function editEnd(purpose: 'from' | 'to'): void {
    navigation.push('EndpointSearch', { purpose });
  }

  function renderPrompt(): ReactNode {
    if (!to) {
      return (
        <>
          <Box paddingHorizontal="l" paddingTop="s">
            <ShortcutButtons
              onOpen={(endpoint) => navigation.setParams({ to: endpoint })}
              onSet={(purpose) => navigation.push('EndpointSearch', { purpose })}
            />
          </Box>
          <RecentSearchList onSelect={(searchedRoute) => navigation.setParams(searchedRoute)} />
        </>
      );
    }
    if (isLocating) return <JourneyOptionsSkeleton />;
    const isStartMissing = !resolved.from;
    return (
      <>
        <LocationBanner title={t('noLocation')} marginHorizontal="l" marginTop="s" />
        <StateView
          icon="routes"
          title={t(isStartMissing ? 'noStartTitle' : 'hintTitle')}
          message={t('hintMessage')}
          action={{
            label: t(isStartMissing ? 'chooseStart' : 'chooseDestination'),
            onPress: () => editEnd(isStartMissing ? 'from' : 'to'),
          }}
        />
      </>
    );
  }

  function renderBody(): ReactNode {
    if (!from || !to || !resolved.from || !resolved.to) {
      return (
        <ScreenScrollView>
          {renderPrompt()}
          <SourceNote />
        </ScreenScrollView>
      );
    }
    const options = {
      products,
      stepFree,
      ...(time && { [time.mode]: new Date(time.instant).toISOString() }),
    };
    const search = { from: resolved.from, to: resolved.to, ...options };
    return (
      <JourneyResults
        key={JSON.stringify(search)}
        search={search}
        route={{ from, to }}
        onOpenJourney={(plan, receivedAt) => navigation.push('JourneyDetail', { plan, receivedAt })}
      />
    );
  }

  return (
    <Box flex={1}>
      <ScreenHeader title={t('title')} />
      <EndpointForm
        from={from}
        to={to}
        onEdit={editEnd}
        onSwap={() => navigation.setParams({ from: to, to: from })}
      />
      <ChipRow>
        <TimeChip time={time} onChange={setTime} />
        <Chip
          kind="checkbox"
          label={tJourney('stepFree')}
          isSelected={stepFree}
          onPress={() => updateSettings({ stepFree: !stepFree })}
        />
        <ProductsChip
          products={products}
          onChange={(productFilters) => updateSettings({ productFilters })}
        />
      </ChipRow>
      {renderBody()}
    </Box>
  );
}
