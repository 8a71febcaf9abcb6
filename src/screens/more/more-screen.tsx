import type { ReactNode } from 'react';

import { TabHeader } from '@/ui/screen';

export function MoreScreen(): ReactNode {
  return <TabHeader title="More" />;
}
