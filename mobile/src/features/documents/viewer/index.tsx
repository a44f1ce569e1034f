import { mediaKeyOf } from '@allone/domain/media';
import { useQuery } from '@tanstack/react-query';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { lazy, Suspense, useState } from 'react';

import { linkTo } from '@/features/media';
import { t } from '@/text';
import { ErrorState } from '@/ui/error-state';
import { IconButton } from '@/ui/icon-button';
import { Loaded } from '@/ui/loaded';
import { LoadingState } from '@/ui/loading-state';
import { XStack, YStack } from '@/ui/stack';

const PdfPages = lazy(() => import('./pdf-pages'));

const MOST_ZOOM = 3;
const ZOOM_STEP = 0.5;

export function Viewer({ fileUrl }: { fileUrl: string }) {
  const [attempt, setAttempt] = useState(0);
  // One link for each opening: a newer one would load the file again and lose the reader's place.
  const link = useQuery({
    queryKey: ['document link', fileUrl, attempt],
    queryFn: () => linkTo(mediaKeyOf(fileUrl)),
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });

  return (
    <Loaded query={link}>
      {(url) => <Pages key={attempt} url={url} onRetry={() => setAttempt(attempt + 1)} />}
    </Loaded>
  );
}

function Pages({ url, onRetry }: { url: string; onRetry: () => void }) {
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const [zoom, setZoom] = useState(1);
  if (state === 'failed')
    return <ErrorState message={t('documents.viewerFailed')} onRetry={onRetry} />;

  return (
    <YStack flex={1} marginTop="$xs" position="relative">
      <Suspense>
        <PdfPages
          url={url}
          zoom={zoom}
          onLoad={async () => setState('shown')}
          onFail={async () => setState('failed')}
          dom={{ useExpoDOMWebView: false, style: { backgroundColor: 'transparent' } }}
        />
      </Suspense>
      {state === 'loading' ? (
        <YStack position="absolute" inset={0}>
          <LoadingState />
        </YStack>
      ) : (
        <XStack
          position="absolute"
          right="$lg"
          bottom="$lg"
          borderRadius="$md"
          backgroundColor="$sheet"
        >
          <IconButton
            icon={ZoomOut}
            label={t('documents.zoomOut')}
            disabled={zoom === 1}
            onPress={() => setZoom(zoom - ZOOM_STEP)}
          />
          <IconButton
            icon={ZoomIn}
            label={t('documents.zoomIn')}
            disabled={zoom === MOST_ZOOM}
            onPress={() => setZoom(zoom + ZOOM_STEP)}
          />
        </XStack>
      )}
    </YStack>
  );
}
