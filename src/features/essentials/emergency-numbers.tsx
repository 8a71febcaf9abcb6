import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useStrings } from '@/i18n/i18n';
import { Icon } from '@/ui/icon';
import { Box, Row, Text } from '@/ui/primitives';
import { Touchable } from '@/ui/touchable';
import { useOpenLink } from '@/ui/use-system-actions';

import { essentialsStrings } from './essentials.i18n';

const EMERGENCY_NUMBERS = [
  { number: '112', service: 'ambulance', color: 'posterRed', widthPercent: 100 },
  { number: '110', service: 'police', color: 'posterBlue', widthPercent: 30 },
  { number: '116117', service: 'doctor', color: 'posterGreen', widthPercent: 50 },
] as const;

/** Part of the app, not of the feed, so that they work before the first sync. */
export function EmergencyNumbers(): ReactNode {
  const t = useStrings(essentialsStrings);
  const { fontScale } = useWindowDimensions();
  const openLink = useOpenLink();
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="s" paddingHorizontal="l">
      {EMERGENCY_NUMBERS.map(({ number, service, color, widthPercent }) => (
        <Touchable
          key={number}
          label={t('call', { number, service: t(service) })}
          flexGrow={1}
          flexBasis={`${Math.min(100, widthPercent * fontScale)}%`}
          paddingHorizontal="l"
          paddingVertical="m"
          borderRadius="card"
          backgroundColor={color}
          onPress={() => openLink(`tel:${number}`)}
        >
          <Row justifyContent="space-between" flexWrap="wrap">
            <Text variant="screenTitle" color="white" maxFontSizeMultiplier={1.2}>
              {number}
            </Text>
            <Icon name="phone" size={20} color="white" />
          </Row>
          <Text variant="control" color="white">
            {t(service)}
          </Text>
        </Touchable>
      ))}
    </Box>
  );
}
