import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Poster } from '@/features/content/poster';
import { useEnableLocation, useLocationPermission } from '@/features/location/use-location';
import { LanguageControl, ThemeControl } from '@/features/settings/appearance-controls';
import { updateSettings } from '@/features/settings/settings-store';
import { useStrings } from '@/i18n/i18n';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Box, Text } from '@/ui/primitives';

import { onboardingStrings } from './onboarding.i18n';

/** On a shorter screen the poster would push the location explanation out of view. */
const MIN_HEIGHT_WITH_POSTER = 700;

function completeOnboarding(): void {
  updateSettings({ hasOnboarded: true });
}

export function OnboardingScreen(): ReactNode {
  const t = useStrings(onboardingStrings);
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const hasPoster = height / fontScale >= MIN_HEIGHT_WITH_POSTER;
  const permission = useLocationPermission();
  const enableLocation = useEnableLocation();

  function allowLocation(): void {
    if (permission === 'granted') completeOnboarding();
    else void enableLocation().finally(completeOnboarding);
  }

  return (
    <Box flex={1} style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <Box flexGrow={1} justifyContent="center" padding="l" paddingBottom="s">
          {hasPoster && (
            <Poster
              image={undefined}
              category="city"
              size="full"
              flexGrow={1}
              minHeight={96}
              borderRadius="sheet"
            />
          )}
          <Text variant="kicker" marginTop="l">
            Spreeline
          </Text>
          <Text variant="pageHeadline" role="heading" marginVertical="xs">
            {t('title')}
          </Text>
          <Text variant="teaser">{t('introduction')}</Text>
          <LanguageControl hasSystemOption={false} />
          <ThemeControl />
          <Banner
            tone="accent"
            icon="crosshairs-gps"
            title={t('locationTitle')}
            message={t('locationExplanation')}
            marginTop="l"
          />
        </Box>
      </ScrollView>
      <Box paddingHorizontal="l" paddingTop="s" paddingBottom="xs">
        <Button label={t('allowLocation')} onPress={allowLocation} />
        <Button label={t('notNow')} variant="text" onPress={completeOnboarding} />
      </Box>
    </Box>
  );
}
