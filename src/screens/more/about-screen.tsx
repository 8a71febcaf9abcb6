import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { joinParts } from '@/lib/format';
import { Icon } from '@/ui/icon';
import { IconText } from '@/ui/icon-text';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Box, Row, Text } from '@/ui/primitives';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { useTheme } from '@/ui/theme';
import { useOpenLink } from '@/ui/use-system-actions';

import { DATA_SOURCES, LICENCES } from './about-sources';
import { aboutStrings } from './about.i18n';

const APP_ICON: number = require('../../../assets/icon.png');
const APP_ICON_SIZE = 64;

const PRIVACY_TOPICS = [
  { key: 'storage', icon: 'cellphone-lock' },
  { key: 'requests', icon: 'server-outline' },
  { key: 'location', icon: 'crosshairs-gps' },
  { key: 'maps', icon: 'map-outline' },
] as const;

function LinkRow({ url, ...texts }: { title: string; subtitle: string; url: string }): ReactNode {
  const openLink = useOpenLink();
  return (
    <ListRow
      {...texts}
      role="link"
      paddingVertical="m"
      trailing={<Icon name="open-in-new" size={18} color="textMuted" />}
      onPress={() => openLink(url)}
    />
  );
}

export function AboutScreen(): ReactNode {
  const t = useStrings(aboutStrings);
  const { borderRadii } = useTheme();
  const version = Constants.expoConfig?.version;

  return (
    <ScreenScrollView>
      <ScreenHeader title={t('title')} />
      <Box padding="l" paddingTop="s" paddingBottom="xl">
        <Row gap="l" marginBottom="xl">
          <Image
            source={APP_ICON}
            accessibilityLabel=""
            style={{ width: APP_ICON_SIZE, height: APP_ICON_SIZE, borderRadius: borderRadii.card }}
          />
          <Box flex={1}>
            <Text variant="pageHeadline">Spreeline</Text>
            <Text variant="caption">
              {joinParts([t('tagline'), version && t('version', { version })])}
            </Text>
          </Box>
        </Row>
        <Text variant="listHeadline" role="heading" marginBottom="xs">
          {t('independenceTitle')}
        </Text>
        <Text>{t('independence')}</Text>

        <SectionHeader title={t('privacy')} marginTop="l" />
        <ListGroup>
          {PRIVACY_TOPICS.map(({ key, icon }) => (
            <Row key={key} alignItems="flex-start" gap="m" padding="l">
              <Icon name={icon} color="accent" />
              <Box flex={1} gap="xxs">
                <Text variant="bodyStrong">{t(`${key}Title`)}</Text>
                <Text variant="teaser">{t(key)}</Text>
              </Box>
            </Row>
          ))}
        </ListGroup>

        <SectionHeader title={t('credits')} marginTop="l" />
        <ListGroup>
          {DATA_SOURCES.map(({ key, url }) => (
            <LinkRow key={key} title={t(key)} subtitle={t(`${key}Use`)} url={url} />
          ))}
        </ListGroup>
        <Box marginTop="m">
          <IconText icon="information-outline" text={t('modelNote')} />
        </Box>

        <SectionHeader title={t('licences')} marginTop="l" />
        <ListGroup>
          {LICENCES.map(({ name, works, url }) => (
            <LinkRow key={name} title={name} subtitle={works.join(', ')} url={url} />
          ))}
        </ListGroup>
      </Box>
    </ScreenScrollView>
  );
}
