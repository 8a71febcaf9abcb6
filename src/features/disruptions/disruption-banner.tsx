import type { ReactNode } from 'react';

import type { DisruptionList } from '@/api/types';
import { LineBadges } from '@/features/lines/line-badge';
import { liveDataStrings } from '@/features/live-data/live-data.i18n';
import type { LiveQuery } from '@/features/live-data/use-live-query';
import { useMyLines } from '@/features/stations/station-queries';
import { useStrings } from '@/i18n/i18n';
import { Icon } from '@/ui/icon';
import { Box, Row, Text } from '@/ui/primitives';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { Touchable } from '@/ui/touchable';

import { filterByLines, groupByLine } from './disruption-groups';
import { disruptionStrings } from './disruptions.i18n';

const BANNER_HEIGHT = 58;

const APPEARANCES = {
  unknown: { icon: 'access-point-off', color: 'textMuted', background: 'surfaceMuted' },
  clear: { icon: 'check-circle-outline', color: 'success', background: 'surfaceMuted' },
  disrupted: { icon: 'alert-outline', color: 'warning', background: 'warningSurface' },
} as const;

type Props = { query: LiveQuery<DisruptionList>; onPress: () => void };

export function DisruptionBanner({ query, onPress }: Props): ReactNode {
  const t = useStrings(disruptionStrings);
  const tLive = useStrings(liveDataStrings);
  const { lines: myLines, isComplete: areMyLinesComplete } = useMyLines();

  if (query.status === 'loading') {
    return (
      <Skeleton>
        <SkeletonBlock height={BANNER_HEIGHT} borderRadius="card" />
      </Skeleton>
    );
  }

  const notices = query.data?.disruptions ?? [];
  // Works and lift outages always exist somewhere, so only acute notices raise a warning.
  const disruptions = notices.filter((notice) => notice.kind === 'acute');
  const myCount = filterByLines(disruptions, myLines).length;
  const affectedLines = groupByLine(disruptions, myLines).myLineGroups.map((group) => group.line);

  function getContent(): { state: keyof typeof APPEARANCES; title: string; subtitle: string } {
    if (!query.data) return { state: 'unknown', title: t('title'), subtitle: tLive('unavailable') };
    if (notices.length === 0)
      return { state: 'clear', title: t('none'), subtitle: t('acrossNetwork') };
    if (disruptions.length === 0) {
      const subtitle = t('worksAndLifts', { count: notices.length });
      return { state: 'clear', title: t('noneAcute'), subtitle };
    }
    const areMyLinesKnown = areMyLinesComplete && myLines.length > 0;
    const otherSubtitle = t(areMyLinesKnown ? 'noneOnYourLines' : 'acrossNetwork');
    return {
      state: 'disrupted',
      title: t('count', { count: disruptions.length }),
      subtitle: myCount > 0 ? t('onYourLines', { count: myCount }) : otherSubtitle,
    };
  }

  const { state, title, subtitle } = getContent();
  const { icon, color, background } = APPEARANCES[state];
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      flexDirection="row"
      alignItems="center"
      gap="s"
      minHeight={BANNER_HEIGHT}
      paddingHorizontal="m"
      paddingVertical="s"
      borderRadius="card"
      backgroundColor={background}
      onPress={onPress}
    >
      <Icon name={icon} color={color} />
      <Row flex={1} flexWrap="wrap" justifyContent="space-between" gap="xs" paddingLeft="xs">
        <Box flexShrink={1}>
          <Text variant="controlStrong">{title}</Text>
          <Text variant="caption">{subtitle}</Text>
        </Box>
        {affectedLines.length > 0 && <LineBadges lines={affectedLines} maxCount={2} />}
      </Row>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Touchable>
  );
}
