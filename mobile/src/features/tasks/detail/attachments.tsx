import type { Media } from '@allone/domain/media';
import { isOpen, taskLimits, type TaskDetail } from '@allone/domain/tasks';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { FileRow, formatFileSize, Gallery, MediaImage } from '@/features/media';
import { useApiMutation } from '@/platform/query';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { IconButton } from '@/ui/icon-button';
import { confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { Row } from '@/ui/row';

import { AttachRow } from '../attach-row';
import { queueFiles } from '../sync/queue';
import { useWaiting } from '../sync/use-tasks';

const isPhoto = ({ contentType }: Media) => contentType.startsWith('image/');

export function Attachments({ task }: { task: TaskDetail }) {
  const [viewing, setViewing] = useState<string | null>(null);
  const waiting = useWaiting()
    .filter(({ payload }) => payload.task.id === task.id)
    .flatMap(({ files }) => files);
  const mayWork = isOpen(task.status) && task.actions.includes('work');
  const count = task.attachments.length + waiting.length;
  if (count === 0 && !mayWork) return null;

  function rowOf(file: Media) {
    const control = mayWork && <RemoveButton taskId={task.id} file={file} />;
    if (!isPhoto(file)) return <FileRow key={file.key} media={file} control={control} />;
    return (
      <Row
        key={file.key}
        leading={<MediaImage url={file.url} width={44} height={44} borderRadius="$xs" />}
        title={file.name}
        subtitle={formatFileSize(file.size)}
        lines={1}
        onPress={() => setViewing(file.url)}
        control={control}
      />
    );
  }

  const room = taskLimits.attachments - count;
  const photos = task.attachments.filter(isPhoto).map(({ url }) => url);
  return (
    <>
      <Group title={t('tasks.files.title')} inset={68}>
        {task.attachments.map(rowOf)}
        {waiting.map(({ id, name }) => (
          <Row
            key={id}
            icon={CloudUpload}
            tone="neutral"
            title={name}
            subtitle={t('tasks.waiting')}
          />
        ))}
        {mayWork && room > 0 && (
          <AttachRow
            room={room}
            onPick={(files) => void queueFiles(task, files).catch(showFailure)}
          />
        )}
      </Group>
      {viewing && <Gallery urls={photos} first={viewing} onClose={() => setViewing(null)} />}
    </>
  );
}

function RemoveButton({ taskId, file: { key, name } }: { taskId: string; file: Media }) {
  const remove = useApiMutation('DELETE /tasks/:id/attachments/:key', {
    stale: [`/tasks/${taskId}`],
    onError: showFailure,
  });

  async function askToRemove() {
    const title = t('tasks.files.removeQuestion', { name });
    if (await confirm({ title, confirmLabel: t('common.remove'), danger: true })) {
      remove.mutate({ params: { id: taskId, key } });
    }
  }

  return (
    <IconButton
      icon={X}
      size={18}
      color="secondary"
      label={t('tasks.files.remove', { name })}
      disabled={remove.isPending}
      onPress={askToRemove}
    />
  );
}
