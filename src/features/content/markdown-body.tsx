import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';
import Markdown, {
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { FONTS, useTheme, type Theme } from '@/ui/theme';
import { useOpenLink } from '@/ui/use-system-actions';

const parser = MarkdownIt({ html: false, typographer: false });

const renderHeading: RenderFunction = (node, children, _parents, styles) => (
  <Text key={node.key} role="heading" style={styles[node.type]}>
    {children}
  </Text>
);

/** The library's own links and headings have no role for screen readers. */
function createRules(openLink: (url: string) => void): RenderRules {
  const renderLink: RenderFunction = (node, children, _parents, styles) => (
    <Text
      key={node.key}
      role="link"
      style={styles.link}
      onPress={() => openLink(node.attributes.href)}
    >
      {children}
    </Text>
  );
  return {
    heading1: renderHeading,
    heading2: renderHeading,
    heading3: renderHeading,
    link: renderLink,
    blocklink: renderLink,
    // An inline image would be loaded from a third party. An item's images come from our server.
    image: () => null,
  };
}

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
    textgroup: { flexShrink: 1 },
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
    <Markdown markdownit={parser} rules={createRules(openLink)} style={createStyles(theme)}>
      {markdown}
    </Markdown>
  );
}
