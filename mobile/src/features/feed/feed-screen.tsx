import type { Post } from '@allone/domain/feed';
import { router } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import SquarePen from 'lucide-react-native/icons/square-pen';

import { useApiList } from '@/platform/query';
import { useCan } from '@/platform/session';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';
import { YStack } from '@/ui/stack';

import { showEverywhere } from './post-cache';
import { PostCard } from './post-card';

const PAGE_SIZE = 20;

const compose = () => router.push('/posts/new');

function open(post: Post) {
  // So that it shows at once, and can be commented on offline.
  showEverywhere(post);
  router.push(`/posts/${post.id}`);
}

const renderPost = (post: Post) => (
  <YStack paddingBottom="$sm">
    <PostCard post={post} onComments={() => open(post)} />
  </YStack>
);

export function FeedScreen() {
  const posts = useApiList('GET /posts', { query: { limit: PAGE_SIZE } });
  const isAdmin = useCan('administer');

  return (
    <Screen
      title={t('shell.feed')}
      back={false}
      actions={[{ label: t('feed.compose'), icon: SquarePen, onPress: compose }]}
      scroll={false}
    >
      <Loaded query={posts}>
        {(items) => (
          <List
            items={items}
            keyOf={(post) => post.id}
            renderItem={renderPost}
            inset={false}
            rowHeight={200}
            paging={posts}
            onRefresh={posts.refetch}
            empty={
              <EmptyState
                icon={Newspaper}
                title={t('feed.emptyTitle')}
                message={t(isAdmin ? 'feed.emptyForAdmin' : 'feed.emptyForOthers')}
                action={{ label: t('feed.writeFirst'), onPress: compose }}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
