import type { Person } from '@allone/domain/staff';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { nameOf, PersonAvatar } from '@/features/staff';
import { t } from '@/text';
import { IconButton } from '@/ui/icon-button';
import { Pressable } from '@/ui/pressable';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TOUCH_TARGET } from '@/ui/theme/metrics';

const AVATAR = 36;
const CORNER = 10;
const CORNER_BY_AVATAR = 3;

interface Props {
  sender: Person;
  isOwn: boolean;
  showsName?: boolean;
  isMarked?: boolean;
  /** For an image, which fills its bubble. */
  bare?: boolean;
  onMenu: () => void;
  onAvatarPress?: () => void;
  onAvatarLongPress?: () => void;
  /** Reactions and the status line. */
  below: ReactNode;
  children: ReactNode;
}

/** The avatar, the name and the bubble, on the sender's side. */
export function BubbleFrame(props: Props) {
  const { sender, isOwn, showsName, isMarked, bare, onMenu, below, children } = props;
  const [isHovered, setHovered] = useState(false);
  const direction = isOwn ? 'row-reverse' : 'row';

  return (
    <View
      onPointerEnter={({ nativeEvent }) => setHovered(nativeEvent.pointerType === 'mouse')}
      onPointerLeave={() => setHovered(false)}
    >
      <XStack
        flexDirection={direction}
        alignItems="flex-start"
        gap="$xs"
        paddingHorizontal="$sm"
        paddingVertical={6}
        backgroundColor={isMarked ? '$warningSoft' : undefined}
      >
        <Pressable
          label={nameOf(sender)}
          onPress={props.onAvatarPress}
          onLongPress={props.onAvatarLongPress}
          disabled={!props.onAvatarPress}
          width={TOUCH_TARGET}
          height={TOUCH_TARGET}
          alignItems="center"
          borderRadius="$xs"
        >
          <PersonAvatar person={sender} size={AVATAR} />
        </Pressable>
        <YStack flex={1} maxWidth={640} gap={2} alignItems={isOwn ? 'flex-end' : 'flex-start'}>
          {showsName && (
            <Text variant="caption" tone="secondary" numberOfLines={1} maxWidth="100%">
              {nameOf(sender)}
            </Text>
          )}
          <XStack flexDirection={direction} alignItems="center" maxWidth="100%">
            <Pressable
              role="article"
              onLongPress={onMenu}
              flexShrink={1}
              gap="$xs"
              paddingVertical={bare ? 0 : 10}
              paddingHorizontal={bare ? 0 : 13}
              overflow="hidden"
              borderRadius={CORNER}
              borderTopLeftRadius={isOwn ? CORNER : CORNER_BY_AVATAR}
              borderTopRightRadius={isOwn ? CORNER_BY_AVATAR : CORNER}
              backgroundColor={isOwn ? '$ownBubble' : '$surface'}
            >
              {children}
            </Pressable>
            <YStack width={TOUCH_TARGET}>
              {isHovered && (
                <IconButton
                  icon={Ellipsis}
                  size={18}
                  color="secondary"
                  label={t('chat.actions')}
                  onPress={onMenu}
                />
              )}
            </YStack>
          </XStack>
          {below}
        </YStack>
      </XStack>
    </View>
  );
}
