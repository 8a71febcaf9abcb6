import type { ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { IconButton } from '@/ui/button';
import { Icon, type IconName } from '@/ui/icon';
import { Box, Card, Divider, Text } from '@/ui/primitives';
import { Touchable } from '@/ui/touchable';

import { CURRENT_LOCATION, type PlannerEndpoint } from './endpoint';
import { journeyStrings } from './journeys.i18n';
import { plannerStrings } from './planner.i18n';

export function useEndpointName(): (endpoint: PlannerEndpoint) => string {
  const t = useStrings(journeyStrings);
  return (endpoint) => (endpoint === CURRENT_LOCATION ? t('currentLocation') : endpoint.name);
}

type FieldProps = {
  label: string;
  placeholder: string;
  icon: IconName;
  endpoint?: PlannerEndpoint;
  onPress: () => void;
};

function EndpointField({ label, placeholder, icon, endpoint, onPress }: FieldProps): ReactNode {
  const getName = useEndpointName();
  const text = endpoint ? getName(endpoint) : placeholder;
  const isCurrentLocation = endpoint === CURRENT_LOCATION;
  return (
    <Touchable
      label={`${label}: ${text}`}
      flexDirection="row"
      alignItems="center"
      gap="m"
      minHeight={48}
      paddingVertical="xs"
      onPress={onPress}
    >
      <Icon
        name={isCurrentLocation ? 'crosshairs-gps' : icon}
        size={20}
        color={isCurrentLocation ? 'accent' : 'text'}
      />
      <Text flex={1} color={endpoint ? 'text' : 'textMuted'}>
        {text}
      </Text>
    </Touchable>
  );
}

type Props = {
  from: PlannerEndpoint | undefined;
  to: PlannerEndpoint | undefined;
  onEdit: (field: 'from' | 'to') => void;
  onSwap: () => void;
};

export function EndpointForm({ from, to, onEdit, onSwap }: Props): ReactNode {
  const t = useStrings(plannerStrings);
  return (
    <Card
      flexDirection="row"
      alignItems="center"
      marginHorizontal="l"
      marginVertical="xs"
      paddingLeft="m"
      paddingRight="xs"
    >
      <Box flex={1}>
        <EndpointField
          label={t('from')}
          placeholder={t('chooseStart')}
          icon="circle-outline"
          endpoint={from}
          onPress={() => onEdit('from')}
        />
        <Divider marginLeft="xxl" />
        <EndpointField
          label={t('to')}
          placeholder={t('chooseDestination')}
          icon="map-marker"
          endpoint={to}
          onPress={() => onEdit('to')}
        />
      </Box>
      <IconButton label={t('swap')} icon="swap-vertical" color="textMuted" onPress={onSwap} />
    </Card>
  );
}
