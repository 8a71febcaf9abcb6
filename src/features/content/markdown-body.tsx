import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { FONTS, useTheme, type Theme } from '@/ui/theme';
import { useOpenLink } from '@/ui/use-system-actions';

const parser = MarkdownIt({ html: false, typographer: false });

// An inline image would be loaded from a third party. An item's images come from our server.
const RULES: RenderRules = { image: () => null };

function createStyles({ colors, spacing, textVariants }: Theme): Record<string, TextStyle> {
  const heading = {
    ...textVariants.cardHeadline,
    fontSize: 20,
    lineHeight: 26,
    marginTop: spacing.m,
    marginBottom: spacing.s,
  };
  const code = { backgroundColor: colors.surfaceMuted, borderWidth: 0 };
  return {
    body: { ...textVariants.article, fontFamily: FONTS.regular, color: colors.text },
    paragraph: { marginTop: 0, marginBottom: spacing.l },
    heading1: heading,
    heading2: heading,
    heading3: { ...heading, ...textVariants.listHeadline },
    strong: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
    link: { color: colors.accent },
    bullet_list: { marginBottom: spacing.m },
    ordered_list: { marginBottom: spacing.m },
    list_item: { marginBottom: spacing.xs },
    blockquote: {
      backgroundColor: colors.transparent,
      borderColor: colors.accent,
      paddingLeft: spacing.m,
    },
    hr: { backgroundColor: colors.border, marginVertical: spacing.l },
    code_inline: code,
    code_block: code,
    fence: code,
  };
}

export function MarkdownBody({ markdown }: { markdown: string }): ReactNode {
  const theme = useTheme();
  const openLink = useOpenLink();
  return (
    <Markdown
      markdownit={parser}
      rules={RULES}
      style={createStyles(theme)}
      onLinkPress={(url) => {
        openLink(url);
        return false;
      }}
    >
      {markdown}
    </Markdown>
  );
}
