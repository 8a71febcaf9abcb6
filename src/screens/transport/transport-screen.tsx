import type { ReactNode } from 'react';

import { TabHeader } from '@/ui/screen';

export function TransportScreen(): ReactNode {
  return <TabHeader title="Transport" />;
}
