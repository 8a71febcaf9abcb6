import { useState, type ReactNode } from 'react';

import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { useServices } from '@/services/services';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

import { itineraryStrings } from './itineraries.i18n';
import { validateName } from './itinerary';
import { NameForm } from './name-form';

type Props = {
  name: string;
  onRename: (name: string) => void;
  onShare: () => void;
  /** Called after the user has confirmed. */
  onDelete: () => void;
  onClose: () => void;
};

export function ItineraryMenu({ name, onRename, onShare, onDelete, onClose }: Props): ReactNode {
  const t = useStrings(itineraryStrings);
  const tCommon = useStrings(commonStrings);
  const { confirm } = useServices();
  const [draftName, setDraftName] = useState<string>();

  async function confirmDeletion(): Promise<void> {
    onClose();
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name }),
      message: t('deleteMessage'),
      confirmLabel: t('deleteItinerary'),
      cancelLabel: tCommon('cancel'),
    });
    if (isConfirmed) onDelete();
  }

  if (draftName !== undefined) {
    // Like every other edit, a valid name is stored without a Save step; an invalid one is dropped.
    const closeForm = (): void => {
      if (!validateName(draftName)) onRename(draftName);
      onClose();
    };
    return (
      <Sheet title={t('rename')} onClose={closeForm}>
        <NameForm
          name={draftName}
          submitLabel={tCommon('done')}
          onChangeName={setDraftName}
          onSubmit={closeForm}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <ListRow
        title={t('rename')}
        icon="pencil-outline"
        trailing={null}
        onPress={() => setDraftName(name)}
      />
      <ListRow
        title={tCommon('share')}
        icon="share-variant-outline"
        trailing={null}
        onPress={() => {
          onClose();
          onShare();
        }}
      />
      <ListRow
        title={t('deleteItinerary')}
        icon="trash-can-outline"
        color="danger"
        trailing={null}
        onPress={() => void confirmDeletion()}
      />
    </Sheet>
  );
}
