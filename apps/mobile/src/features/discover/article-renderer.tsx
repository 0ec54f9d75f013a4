import { httpsUrlSchema } from '@bht/domain/catalog';
import type { ReactNode } from 'react';
import { Text, View, type TextStyle, type ViewStyle } from 'react-native';
import { MarkedTokenizer, Renderer, type Tokens } from 'react-native-marked';

function isHttpsUrl(url: string): boolean {
  return httpsUrlSchema.safeParse(url).success;
}

/** Does not recognize a link that is not https, so it stays in the text as it was typed. */
export class ArticleTokenizer extends MarkedTokenizer {
  override link(source: string): Tokens.Link | Tokens.Image | undefined {
    const token = super.link(source);
    return token && isHttpsUrl(token.href) ? token : undefined;
  }
}

/** Opens only https links, and loads no inline image. The base class already renders HTML as text. */
export class ArticleRenderer extends Renderer {
  private readonly openUrl: (url: string) => void;

  constructor(openUrl: (url: string) => void) {
    super();
    this.openUrl = openUrl;
  }

  override heading(children: string | ReactNode[], style?: TextStyle): ReactNode {
    return (
      <Text key={this.getKey()} role="heading" style={style}>
        {children}
      </Text>
    );
  }

  // The library gives a marker a fixed width, which large text overflows.
  override list(
    isOrdered: boolean,
    items: ReactNode[],
    _listStyle?: ViewStyle,
    textStyle?: TextStyle,
    startIndex = 1,
  ): ReactNode {
    return (
      <View key={this.getKey()} role="list">
        {items.map((item, index) => (
          <View key={index} role="listitem" style={{ flexDirection: 'row', gap: 6 }}>
            <Text
              style={[textStyle, { flexShrink: 0, minWidth: 18, fontVariant: ['tabular-nums'] }]}
            >
              {isOrdered ? `${startIndex + index}.` : '•'}
            </Text>
            {item}
          </View>
        ))}
      </View>
    );
  }

  // Reference links and autolinks bypass the tokenizer's check.
  override link(children: string | ReactNode[], href: string, style?: TextStyle): ReactNode {
    if (!isHttpsUrl(href)) return this.text(children, { ...style, textDecorationLine: 'none' });
    return (
      <Text key={this.getKey()} role="link" style={style} onPress={() => this.openUrl(href)}>
        {children}
      </Text>
    );
  }

  // A request for a remote image would tell its host who reads which article.
  override image(): ReactNode {
    return null;
  }

  override linkImage(): ReactNode {
    return null;
  }
}
