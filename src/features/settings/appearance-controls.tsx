import type { ReactNode } from 'react';

import { useLanguage, useStrings } from '@/i18n/i18n';
import { SectionHeader } from '@/ui/section-header';
import { SegmentedControl } from '@/ui/segmented-control';

import {
  updateSettings,
  useSettings,
  type LanguageSetting,
  type ThemeSetting,
} from './settings-store';
import { settingsStrings } from './settings.i18n';

const THEME_SETTINGS: ThemeSetting[] = ['system', 'light', 'dark'];

/** Each language is named in itself, so that a user who cannot read the current one finds it. */
const LANGUAGE_SEGMENTS: { value: LanguageSetting; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'de', label: 'Deutsch' },
];

export function LanguageControl({ hasSystemOption }: { hasSystemOption: boolean }): ReactNode {
  const t = useStrings(settingsStrings);
  const activeLanguage = useLanguage();
  const setting = useSettings((settings) => settings.language);
  const systemSegment = { value: 'system' as const, label: t('system') };
  return (
    <>
      <SectionHeader title={t('language')} />
      <SegmentedControl
        label={t('language')}
        segments={hasSystemOption ? [systemSegment, ...LANGUAGE_SEGMENTS] : LANGUAGE_SEGMENTS}
        value={hasSystemOption ? setting : activeLanguage}
        onChange={(language) => updateSettings({ language })}
      />
    </>
  );
}

export function ThemeControl(): ReactNode {
  const t = useStrings(settingsStrings);
  const setting = useSettings((settings) => settings.theme);
  return (
    <>
      <SectionHeader title={t('theme')} />
      <SegmentedControl
        label={t('theme')}
        segments={THEME_SETTINGS.map((value) => ({ value, label: t(value) }))}
        value={setting}
        onChange={(theme) => updateSettings({ theme })}
      />
    </>
  );
}
