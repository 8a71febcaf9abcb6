import type { ReactNode } from 'react';

import { TabHeader } from '@/ui/screen';

export function MapScreen(): ReactNode {
  return <TabHeader title="Map" />;
}
