import type { Book } from '@allone/domain/library';
import { useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Hash from 'lucide-react-native/icons/hash';
import { useEffect, useEffectEvent, useState } from 'react';

import { ImagePager } from '@/features/media';
import { useIsOffline } from '@/platform/connectivity';
import { useApiQuery } from '@/platform/query';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { isGone, Loaded } from '@/ui/loaded';
import { askText } from '@/ui/overlay/ask';
import { toast } from '@/ui/overlay/toast';
import { Screen } from '@/ui/screen';

import { markPage, useLastPage } from './bookmarks';
import { keepBook, useKeptBooks } from './kept-books';

export function ReaderScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Always asked for again, since another device may have read on.
  const query = useApiQuery('GET /books/:id', { params: { id } }, { staleTime: 0 });
  const kept = useKeptBooks(({ books }) => books.find((book) => book.id === id));
  const book = query.data ?? kept;

  if (!isGone(query) && book?.status === 'ready') return <Reader key={id} book={book} />;
  return (
    <Screen title={t('library.title')} back="/library">
      <Loaded query={query}>
        {() => <EmptyState icon={BookOpen} message={t('library.unavailable')} />}
      </Loaded>
    </Screen>
  );
}

function Reader({ book }: { book: Book }) {
  const { id, pageCount } = book;
  const lastPage = useLastPage(book);
  // Once the person has turned a page here, another device no longer moves it.
  const [turnedTo, setTurnedTo] = useState<number>();
  const page = turnedTo ?? lastPage ?? 1;

  const offline = useIsOffline();
  const keep = useEffectEvent(() => void keepBook(book));
  useEffect(() => keep(), [offline]);

  function turnTo(next: number) {
    setTurnedTo(next);
    markPage(id, next);
  }

  async function askForPage() {
    const answer = await askText({
      title: t('library.goTo'),
      label: t('library.pageNumber', { pageCount }),
      confirmLabel: t('library.go'),
    });
    if (answer === null) return;
    const wanted = Number(answer);
    if (Number.isInteger(wanted) && wanted >= 1 && wanted <= pageCount) turnTo(wanted);
    else toast.error(t('library.noSuchPage', { pageCount }));
  }

  return (
    <Screen
      title={book.title}
      back="/library"
      actions={[{ label: t('library.goTo'), icon: Hash, onPress: () => void askForPage() }]}
      scroll={false}
    >
      <ImagePager
        effect="turn"
        urls={book.pageUrls}
        index={page - 1}
        onIndexChange={(index) => turnTo(index + 1)}
        labelOf={(index) => t('library.pageOf', { page: index + 1, pageCount })}
      />
    </Screen>
  );
}
