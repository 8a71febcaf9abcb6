import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ContentImage } from '@/api/types';
import { FLOATING_HEADER_HEIGHT, FloatingHeader } from '@/ui/floating-header';
import { Box, Divider, Text } from '@/ui/primitives';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { MOTION_MS, useTheme } from '@/ui/theme';
import { useBottomInset } from '@/ui/use-bottom-inset';

import { ImageGallery } from './image-gallery';

const COVER_ASPECT_RATIO = 3 / 2;
const MAX_COVER_HEIGHT = 360;
const SHEET_OVERLAP = 18;
const TITLE_BAR_HEIGHT = FLOATING_HEADER_HEIGHT + 10;
/** Clears one floating button on each side. */
const TITLE_INSET = 72;

function useCoverHeight(): number {
  const imageHeight = Math.min(useWindowDimensions().width / COVER_ASPECT_RATIO, MAX_COVER_HEIGHT);
  return imageHeight + useSafeAreaInsets().top / 2 + SHEET_OVERLAP;
}

/** Replaces the cover behind the status bar and the buttons once it has scrolled away. */
function TitleBar({ title }: { title: string | undefined }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(MOTION_MS)}
      style={{ position: 'absolute', top: 0, left: 0, right: 0 }}
    >
      <Box
        height={insets.top + TITLE_BAR_HEIGHT}
        justifyContent="center"
        backgroundColor="surface"
        style={{ paddingTop: insets.top, paddingHorizontal: TITLE_INSET }}
      >
        <Text variant="headerTitle" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      </Box>
      <Divider />
    </Animated.View>
  );
}

/** Light status bar text on a scrim is readable above any image. */
function CoverStatusBar(): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Box
      position="absolute"
      top={0}
      left={0}
      right={0}
      height={insets.top}
      backgroundColor="posterInk"
      opacity={0.45}
    >
      {isFocused && <StatusBar style="light" />}
    </Box>
  );
}

type Props = {
  images: ContentImage[];
  /** Selects the bundled poster if there is no image. */
  category: string;
  /** Appears in the header once the cover has scrolled away. */
  title?: string;
  /** One floating icon button. */
  actions?: ReactNode;
  onBack: () => void;
  /** The sheet's content, which sets its own horizontal gutter. */
  children: ReactNode;
};

/** A full-screen page: a cover gallery, a rounded sheet above it, and floating buttons. */
export function CoverPage(props: Props): ReactNode {
  const { images, category, title, actions, onBack, children } = props;
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const coverHeight = useCoverHeight();
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const hiddenCoverOffset = coverHeight - SHEET_OVERLAP - insets.top - TITLE_BAR_HEIGHT;

  return (
    <Box flex={1} backgroundColor="surface">
      <ScrollView
        scrollEventThrottle={32}
        contentContainerStyle={{ paddingBottom: bottomInset + spacing.s }}
        onScroll={({ nativeEvent }) =>
          setIsCoverHidden(nativeEvent.contentOffset.y > hiddenCoverOffset)
        }
      >
        <ImageGallery
          images={images}
          category={category}
          height={coverHeight}
          coveredHeight={SHEET_OVERLAP}
        />
        <Box
          paddingTop="xl"
          borderTopLeftRadius="sheet"
          borderTopRightRadius="sheet"
          backgroundColor="surface"
          style={{ marginTop: -SHEET_OVERLAP }}
        >
          {children}
        </Box>
      </ScrollView>
      {isCoverHidden ? <TitleBar title={title} /> : <CoverStatusBar />}
      <FloatingHeader onBack={onBack}>{actions}</FloatingHeader>
    </Box>
  );
}

export function CoverPageSkeleton({ onBack }: { onBack: () => void }): ReactNode {
  const coverHeight = useCoverHeight();
  return (
    <Box flex={1} backgroundColor="surface">
      <Skeleton>
        <SkeletonBlock height={coverHeight - SHEET_OVERLAP} borderRadius="none" />
        <Box padding="l" paddingTop="xl" gap="m">
          <SkeletonBlock width="35%" height={10} />
          <SkeletonBlock width="75%" height={28} />
          <SkeletonBlock width="50%" />
          <SkeletonBlock height={160} borderRadius="control" />
        </Box>
      </Skeleton>
      <FloatingHeader onBack={onBack} />
    </Box>
  );
}
