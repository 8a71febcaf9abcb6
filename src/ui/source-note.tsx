import type { ReactNode } from 'react';

import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { isPhoneOnBerlinTime } from '@/lib/berlin-time';
import { useNow } from '@/lib/clock';
import { joinParts } from '@/lib/format';

import { IconText } from './icon-text';
import { Box, type BoxProps } from './primitives';

type Props = BoxProps & {
  /** A sentence that names the data's source. */
  credit?: string;
};

/** The official-source note. It also says so if the phone is not on Berlin time. */
export function SourceNote({ credit, ...props }: Props): ReactNode {
  const t = useStrings(commonStrings);
  const now = useNow();
  const sentences = [
    credit,
    t('officialSourceNote'),
    !isPhoneOnBerlinTime(now) && t('berlinTimeNote'),
  ];
  return (
    <Box padding="l" {...props}>
      <IconText icon="information-outline" text={joinParts(sentences, ' ')} />
    </Box>
  );
}
