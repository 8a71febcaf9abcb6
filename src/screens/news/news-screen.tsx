import type { ReactNode } from 'react';

import { TabHeader } from '@/ui/screen';

export function NewsScreen(): ReactNode {
  return <TabHeader title="News" />;
}
