import type { ReactNode } from 'react';

import { TabHeader } from '@/ui/screen';

export function ExploreScreen(): ReactNode {
  return <TabHeader title="Explore" />;
}
