import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMarkdown, type MarkedStyles } from 'react-native-marked';
import { useCommand } from '../../data';
import { FONTS, TEXT_STYLES, useTheme, type Colors } from '../../ui';
import { ArticleRenderer, ArticleTokenizer } from './article-renderer';

function createMarkdownStyles(colors: Colors): MarkedStyles {
  // Each Inter weight is its own family, and Android falls back to the system font if a weight is also set.
  const text = {
    fontFamily: FONTS.medium,
    fontWeight: 'normal',
    fontSize: 16,
    lineHeight: 25,
    color: colors.ink,
  } as const;
  const heading = {
    ...text,
    ...TEXT_STYLES.heading,
    marginTop: 14,
    marginBottom: 2,
    paddingBottom: 0,
    borderBottomWidth: 0,
  };
  const subheading = { ...heading, ...TEXT_STYLES.row };
  return {
    text,
    li: text,
    em: text,
    strikethrough: text,
    strong: { ...text, fontFamily: FONTS.bold },
    link: { ...text, fontStyle: 'normal', color: colors.strong, textDecorationLine: 'underline' },
    h1: heading,
    h2: heading,
    h3: subheading,
    h4: subheading,
    h5: subheading,
    h6: subheading,
    blockquote: { marginVertical: 8, borderLeftColor: colors.glow, opacity: 1 },
  };
}

export function ArticleBody({ markdown }: { markdown: string }): ReactNode {
  const { colors, isDark } = useTheme();
  const openUrl = useCommand(({ linking }, url: string) => linking.openURL(url));
  const elements = useMarkdown(markdown, {
    colorScheme: isDark ? 'dark' : 'light',
    renderer: new ArticleRenderer(openUrl.run),
    tokenizer: new ArticleTokenizer(),
    styles: createMarkdownStyles(colors),
  });
  return <View>{elements}</View>;
}
