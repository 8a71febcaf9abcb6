import type { ReactNode } from 'react';

import { useLanguage } from '@/i18n/i18n';
import { formatDuration } from '@/lib/format';
import { Text } from '@/ui/primitives';

type Props = { minutes: number; variant: 'heading' | 'bodyStrong' };

/** A duration with large numbers and small units. */
export function MinutesText({ minutes, variant }: Props): ReactNode {
  const parts = formatDuration(minutes, useLanguage()).split(/(\d+)/);
  return (
    <Text variant={variant}>
      {parts.map((part, index) =>
        /\d/.test(part) ? (
          part
        ) : (
          <Text key={index} variant="caption">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
