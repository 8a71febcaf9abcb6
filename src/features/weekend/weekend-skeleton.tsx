import type { ReactNode } from 'react';

import { Box, Row } from '@/ui/primitives';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';

export function WeekendSkeleton(): ReactNode {
  return (
    <Skeleton padding="l" paddingRight="none">
      <Box gap="l">
        <SkeletonBlock width={150} height={24} />
        <Row gap="m" overflow="hidden">
          <SkeletonBlock width="75%" height={260} borderRadius="card" />
          <SkeletonBlock width="75%" height={260} borderRadius="card" />
        </Row>
        <SkeletonBlock width={120} height={24} marginTop="s" />
        <SkeletonBlock height={84} marginRight="l" borderRadius="control" />
        <SkeletonBlock height={84} marginRight="l" borderRadius="control" />
      </Box>
    </Skeleton>
  );
}
