import type { ShelvedBook } from '@allone/domain/library';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';

import { useApiQuery, withData } from '@/platform/query';
import { useCan } from '@/platform/session';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/theme/metrics';

import { BookRow, cover } from './book-row';
import { useKeptBooks } from './kept-books';

export function ShelfScreen() {
  const shelf = useApiQuery('GET /books', {}, { staleTime: 0 });
  const kept: ShelvedBook[] = useKeptBooks(({ books }) => books);
  const isAdmin = useCan('administer');
  const add = { label: t('library.add'), onPress: () => router.push('/library/new') };

  return (
    <Screen
      title={t('library.title')}
      back="/more"
      actions={isAdmin ? [{ ...add, icon: Plus }] : []}
      scroll={false}
    >
      <Loaded query={withData(shelf, shelf.data?.items ?? (kept.length > 0 ? kept : undefined))}>
        {(books) => (
          <List
            items={books}
            keyOf={(book) => book.id}
            renderItem={(book) => <BookRow book={book} />}
            inset={cover.width + 2 * space.md}
            rowHeight={cover.height + 2 * space.sm}
            onRefresh={shelf.refetch}
            empty={
              <EmptyState
                icon={BookOpen}
                title={t('library.emptyTitle')}
                message={t(isAdmin ? 'library.emptyForAdmin' : 'library.emptyForOthers')}
                action={isAdmin ? { ...add, label: t('library.addFirst') } : undefined}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
