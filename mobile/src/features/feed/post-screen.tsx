import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import { CommentComposer, Comments } from '@/features/comments';
import { useApiQuery } from '@/platform/query';
import { t } from '@/text';
import { goBack } from '@/ui/go-back';
import { AboveKeyboard } from '@/ui/keyboard';
import { Loaded } from '@/ui/loaded';
import { mayAnimate } from '@/ui/motion';
import { Screen } from '@/ui/screen';
import { YStack } from '@/ui/stack';

import { showInFeed } from './post-cache';
import { PostCard } from './post-card';

export function PostScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /posts/:id', { params: { id } }, { staleTime: 0 });
  const scroller = useRef<ScrollView>(null);
  const parent = { parentType: 'post', parentId: id } as const;

  // The feed is not fetched again for each comment, so it takes the count from here.
  useEffect(() => query.data && showInFeed(query.data), [query.data]);

  return (
    <Screen title={t('feed.post')} back="/feed" scroll={false}>
      <Loaded query={query}>
        {(post) => (
          <AboveKeyboard>
            <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
              <YStack gap="$sm" paddingBottom="$sm">
                <PostCard post={post} onDeleted={() => goBack('/feed')} />
                <Comments parent={parent} />
              </YStack>
            </ScrollView>
            <CommentComposer
              parent={parent}
              onQueued={() => scroller.current?.scrollToEnd({ animated: mayAnimate() })}
            />
          </AboveKeyboard>
        )}
      </Loaded>
    </Screen>
  );
}
