import { splitMentions, type Mention } from '@allone/domain/mentions';
import { useEffect } from 'react';
import { Linking, Text as NativeText } from 'react-native';
import { create } from 'zustand';

import type { findLinks } from './find-links';
import { Text } from './text';
import { systemFont } from './theme/config';
import { textSize } from './theme/text-size';
import { useColors } from './theme/use-colors';

// The list of top-level domains is too large for the first screen.
const useLinkFinder = create<{ find?: typeof findLinks }>(() => ({}));

function loadLinkFinder() {
  import('./find-links').then(
    (loaded) => useLinkFinder.setState({ find: loaded.findLinks }),
    () => undefined,
  );
}

interface RichTextProps {
  text: string;
  mentions?: readonly Mention[];
  /** The `userId`s whose mentions stand out, such as the reader's own. */
  highlight?: readonly string[];
  numberOfLines?: number;
}

/** What somebody wrote, with its mentions coloured and links that open. Markup stays text. */
export function RichText({ text, mentions = [], highlight = [], numberOfLines }: RichTextProps) {
  return (
    <Text numberOfLines={numberOfLines}>
      {splitMentions(text, mentions).map((part, index) =>
        part.mention ? (
          <Text key={index} tone={highlight.includes(part.mention.userId) ? 'warning' : 'link'}>
            {part.text}
          </Text>
        ) : (
          <Linked key={index} text={part.text} />
        ),
      )}
    </Text>
  );
}

function Linked({ text }: { text: string }) {
  const { find } = useLinkFinder();
  const colors = useColors();
  const mayHoldLink = /\S\.\S|:\/\//.test(text);
  useEffect(() => {
    if (mayHoldLink && !find) loadLinkFinder();
  }, [mayHoldLink, find]);

  const links = mayHoldLink && find ? find(text) : [];
  return [
    ...links.flatMap(({ start, value, href }, index) => [
      text.slice(links[index - 1]?.end ?? 0, start),
      <NativeText
        key={start}
        role="link"
        onPress={() => void Linking.openURL(href).catch(() => undefined)}
        style={{
          ...textSize('body'),
          fontFamily: systemFont,
          color: colors.link,
          textDecorationLine: 'underline',
        }}
      >
        {value}
      </NativeText>,
    ]),
    text.slice(links.at(-1)?.end ?? 0),
  ];
}
