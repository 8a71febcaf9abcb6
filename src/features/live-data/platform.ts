import type { Product } from '@/api/types';
import { useStrings } from '@/i18n/i18n';

import { liveDataStrings } from './live-data.i18n';

const RAIL_PRODUCTS: (Product | undefined)[] = ['suburban', 'subway', 'regional'];

type PlatformInfo = { product?: Product; platform?: string; plannedPlatform?: string };

/** "Platform 4", or "Platform 4, not 2" after a change; undefined if there is none. */
export function useFormatPlatform(): (info: PlatformInfo) => string | undefined {
  const t = useStrings(liveDataStrings);
  return ({ product, platform, plannedPlatform }) => {
    if (!platform) return undefined;
    return t(RAIL_PRODUCTS.includes(product) ? 'platform' : 'stand', {
      platform: plannedPlatform ? t('insteadOf', { platform, planned: plannedPlatform }) : platform,
    });
  };
}
