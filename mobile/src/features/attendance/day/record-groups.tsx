import type { DayStory, RecordSummary } from '@allone/domain/attendance';
import { compact } from 'es-toolkit';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { nameOf } from '@/features/staff';
import { formatDuration, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Button } from '@/ui/button';

import { useClearExceptions } from '../exceptions/use-clear-exceptions';
import { flagMark, Marks, type Mark } from '../marks';
import { useSpan } from '../use-span';
import { PunchRow } from './punch-row';

/** Each record with the punches behind it, and then the attempts that were refused. */
export function RecordGroups({ story }: { story: DayStory }) {
  const refused = story.punches.filter(({ refusal }) => refusal);
  const reviews = story.reviews.filter(({ recordId }) => recordId === null);
  return (
    <>
      {story.records.map((record, index) => (
        <RecordGroup
          key={record.id}
          title={index === 0 ? t('attendance.day.records') : undefined}
          record={record}
          story={story}
        />
      ))}
      {refused.length > 0 && (
        <Group title={t('attendance.day.refused')} inset={68}>
          {refused.map((punch, index) => (
            <PunchRow key={index} punch={punch} date={story.date} />
          ))}
          {reviews.map((review) => (
            <ReviewRow key={review.at} review={review} />
          ))}
        </Group>
      )}
    </>
  );
}

function RecordGroup({
  title,
  record,
  story,
}: {
  title?: string;
  record: RecordSummary;
  story: DayStory;
}) {
  const { recordSpan } = useSpan();
  const { clear, busy } = useClearExceptions();
  const { id, minutesWorked, flags } = record;
  const punches = story.punches.filter(({ recordId }) => recordId === id);
  const review = story.reviews.find(({ recordId }) => recordId === id);
  const mayClear = story.actions.includes('clear') && story.exceptionIds.includes(id);
  const marks = compact<Mark | false>([
    // A punch shows its own flags.
    ...flags.filter((flag) => !punches.some((punch) => punch.flags.includes(flag))).map(flagMark),
    record.method === 'manual' && { label: t('attendance.methods.manual') },
  ]);
  const note = compact([
    flags.includes('missing_check_out') && t('attendance.rules.missing_check_out'),
    flags.includes('corrected') && t('attendance.rules.corrected'),
    record.date !== story.date && t('attendance.rules.doubleShift'),
  ]);

  return (
    <Group title={title} footer={note.join(' ')}>
      <Row
        title={recordSpan(record)}
        subtitle={record.shift?.name ?? t('attendance.unscheduled')}
        value={minutesWorked === null ? undefined : formatDuration(minutesWorked)}
        control={
          mayClear && (
            <Button
              small
              variant="quiet"
              label={t('common.clear')}
              busy={busy}
              onPress={() => clear([id], 'as_is')}
            />
          )
        }
      >
        <Marks marks={marks} />
      </Row>
      {punches.map((punch) => (
        <PunchRow key={punch.direction} punch={punch} date={story.date} />
      ))}
      {review && <ReviewRow review={review} />}
    </Group>
  );
}

function ReviewRow({ review }: { review: DayStory['reviews'][number] }) {
  const { dateTime } = useCompanyTime();
  return (
    <Row
      icon={ShieldCheck}
      tone="info"
      title={t('attendance.day.clearedBy', { name: nameOf(review.by) })}
      subtitle={dotted(dateTime(review.at), review.note)}
    />
  );
}
