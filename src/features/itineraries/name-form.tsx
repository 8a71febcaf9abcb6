import { useState, type ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { Button } from '@/ui/button';
import { Box } from '@/ui/primitives';
import { TextField } from '@/ui/text-field';

import { itineraryStrings } from './itineraries.i18n';
import { validateName } from './itinerary';
import { useDescribeEditError } from './use-itineraries';

type Props = {
  /** The owner holds the text, so that it survives a sheet that is closed by accident. */
  name: string;
  submitLabel: string;
  isSubmitting?: boolean;
  onChangeName: (name: string) => void;
  onSubmit: () => void;
};

export function NameForm(props: Props): ReactNode {
  const { name, submitLabel, isSubmitting, onChangeName, onSubmit } = props;
  const t = useStrings(itineraryStrings);
  const describeError = useDescribeEditError();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = validateName(name);
  const visibleError = hasSubmitted || error === 'nameTooLong' ? error : undefined;

  function submitName(): void {
    setHasSubmitted(true);
    if (!error && !isSubmitting) onSubmit();
  }

  return (
    <Box paddingHorizontal="l" gap="l">
      <TextField
        label={t('name')}
        placeholder={t('namePlaceholder')}
        value={name}
        error={visibleError && describeError(visibleError)}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={onChangeName}
        onSubmitEditing={submitName}
      />
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submitName} />
    </Box>
  );
}
