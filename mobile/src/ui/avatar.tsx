import { Image, type ImageSource } from 'expo-image';

import { Badged } from './badge';
import { colorOf, initialsOf } from './monogram';
import { XStack, YStack } from './stack';
import { Text } from './text';

interface Face {
  name: string;
  source?: ImageSource;
}

interface Frame {
  size?: number;
  badge?: number;
}

const cornerOf = (size: number) => Math.max(4, Math.round(size * 0.12));

export function Avatar({ name, source, size = 44, badge }: Face & Frame) {
  return (
    <Badged count={badge}>
      <YStack width={size} borderRadius={cornerOf(size)} overflow="hidden">
        <Portrait name={name} source={source} size={size} />
      </YStack>
    </Badged>
  );
}

export function GroupAvatar({ members, size = 44, badge }: { members: readonly Face[] } & Frame) {
  const perRow = members.length > 4 ? 3 : 2;
  const gap = 2;
  const cell = Math.floor((size - gap * (perRow + 1)) / perRow);

  return (
    <Badged count={badge}>
      <XStack
        width={size}
        height={size}
        gap={gap}
        flexWrap="wrap-reverse"
        alignContent="center"
        justifyContent="center"
        borderRadius={cornerOf(size)}
        backgroundColor="$hairline"
      >
        {members.slice(0, perRow * perRow).map((member, index) => (
          <Portrait key={index} name={member.name} source={member.source} size={cell} />
        ))}
      </XStack>
    </Badged>
  );
}

/** The initials lie under the photo, and so show while it loads or if it fails. */
function Portrait({ name, source, size }: Face & { size: number }) {
  const initials = initialsOf(name);
  const tiny = size < 24;
  return (
    <YStack
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      backgroundColor={colorOf(name)}
    >
      <Text
        color="$white"
        weight="medium"
        fontSize={size * (tiny ? 0.6 : 0.38)}
        lineHeight={size}
        maxFontSizeMultiplier={1}
      >
        {tiny ? [...initials][0] : initials}
      </Text>
      {source && (
        <Image
          source={source}
          // A table's row is reused for somebody else.
          recyclingKey={source.uri}
          alt=""
          // A second copy on the disk would outlive sign-out.
          cachePolicy="memory"
          style={{ position: 'absolute', width: size, height: size }}
        />
      )}
    </YStack>
  );
}
