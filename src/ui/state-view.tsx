import type { ReactNode } from 'react';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Box, Text } from './primitives';

export type StateAction = { label: string; icon?: IconName; onPress: () => void; isBusy?: boolean };

type Props = {
  icon: IconName;
  title: string;
  message: string;
  action?: StateAction;
  /** For a state inside a sheet or a section: no icon, and less space. */
  isCompact?: boolean;
};

/** An empty, error or offline state, with the next step. */
export function StateView({ icon, title, message, action, isCompact }: Props): ReactNode {
  return (
    <Box
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="s"
      paddingHorizontal="xl"
      paddingVertical={isCompact ? 'l' : 'xxl'}
    >
      {!isCompact && (
        <Box padding="xl" marginBottom="m" borderRadius="full" backgroundColor="surfaceMuted">
          <Icon name={icon} size={44} color="textMuted" />
        </Box>
      )}
      <Text variant={isCompact ? 'headerTitle' : 'heading'} role="heading" textAlign="center">
        {title}
      </Text>
      <Text variant="teaser" textAlign="center" maxWidth={320}>
        {message}
      </Text>
      {action && <Button marginTop="m" paddingHorizontal="xl" {...action} />}
    </Box>
  );
}
