import { useState, type ReactNode } from 'react';

import type { Product } from '@/api/types';
import { lineStrings } from '@/features/lines/lines.i18n';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { PRODUCTS } from '@/lib/city';
import { toggleItem } from '@/lib/collections';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import type { IconName } from '@/ui/icon';
import { OptionRow } from '@/ui/option-sheet';
import { Sheet } from '@/ui/sheet';

import { plannerStrings } from './planner.i18n';

const PRODUCT_ICONS: Record<Product, IconName> = {
  suburban: 'train',
  subway: 'subway-variant',
  tram: 'tram',
  bus: 'bus',
  regional: 'train-variant',
  ferry: 'ferry',
};

/** Empty `products` means all. */
type Props = { products: Product[]; onChange: (products: Product[]) => void };

export function ProductsChip({ products, onChange }: Props): ReactNode {
  const t = useStrings(plannerStrings);
  const tLine = useStrings(lineStrings);
  const tCommon = useStrings(commonStrings);
  // Applied on closing, so that ticking three boxes costs one search.
  const [draft, setDraft] = useState<Product[]>();

  function applyDraft(): void {
    const selected = PRODUCTS.filter((product) => draft?.includes(product));
    onChange(selected.length === PRODUCTS.length ? [] : selected);
    setDraft(undefined);
  }

  const selectionLabel =
    products.length > 2
      ? t('productCount', { count: products.length })
      : products.map((product) => tLine(product)).join(', ');
  return (
    <>
      <Chip
        kind="menu"
        label={selectionLabel || t('allProducts')}
        isSelected={products.length > 0}
        onPress={() => setDraft(products.length > 0 ? products : PRODUCTS)}
      />
      {draft && (
        <Sheet title={t('products')} onClose={applyDraft}>
          {PRODUCTS.map((product) => (
            <OptionRow
              key={product}
              role="checkbox"
              label={tLine(product)}
              icon={PRODUCT_ICONS[product]}
              isSelected={draft.includes(product)}
              onPress={() => setDraft(toggleItem(draft, product))}
            />
          ))}
          <Button
            label={tCommon('done')}
            marginHorizontal="l"
            marginTop="s"
            disabled={draft.length === 0}
            onPress={applyDraft}
          />
        </Sheet>
      )}
    </>
  );
}
