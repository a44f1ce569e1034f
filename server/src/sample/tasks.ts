import { addDays, DAY, datesIn, HOUR, instantAt, weekdayOf } from '@allone/domain/calendar';
import type { NewTask, TaskEdit } from '@allone/domain/tasks';
import { addComment } from '#modules/comments/index';
import { createTask, updateTask } from '#modules/tasks/index';
import { Refusal } from '#platform/errors';
import { chance, type Sample, type SamplePerson } from './sample';
import { currentWork, openingChecklist, routineWork, type Story } from './tasks-stories';

const DAYS_OF_HISTORY = 30;

export async function addTasks(sample: Sample) {
  const { count, last } = await sample.db
    .selectFrom('tasks')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.max<string | null>('finishedOn').as('last'),
    ])
    .executeTakeFirstOrThrow();
  await addHistory(sample, last ?? '');
  if (count > 0) return;
  await Promise.all([...currentWork, openingChecklist].map((story) => tell(sample, story)));
}

function managerOf({ people, director }: Sample, person: SamplePerson) {
  return people.find(({ id }) => id === person.managerId) ?? director;
}

/** Creates a task and returns a way to edit it, both at a chosen moment. */
async function assign({ act }: Sample, creator: SamplePerson, at: number, body: NewTask) {
  const { id } = await act(creator, at, (change) => createTask(change, { body }));
  const edit = (person: SamplePerson, when: number, body: TaskEdit) =>
    act(person, when, (change) => updateTask(change, { params: { id }, body }));
  return { id, edit };
}

/** A few routine jobs finished on each working day, most of them on time. */
async function addHistory(sample: Sample, after: string) {
  const { company, today, people } = sample;
  const days = datesIn({ from: addDays(today, -DAYS_OF_HISTORY), to: addDays(today, -1) });

  async function finish(date: string, [department, title]: readonly [string, string]) {
    const staff = people.filter((person) => person.department === department);
    const worker = staff[Math.floor(chance(date, title, 'who') * staff.length)];
    if (!worker || date <= after || weekdayOf(date) > 5 || chance(date, title) > 0.3) return;

    const manager = managerOf(sample, worker);
    const doneAt = instantAt(company.zone, date, '16:00');
    const dueAt = addDays(date, chance(date, title, 'late') < 0.2 ? -1 : 1);
    const body = { title, assigneeId: worker.id, dueAt };
    const { edit } = await assign(sample, manager, doneAt - 4 * DAY, body);
    await edit(worker, doneAt - 2 * DAY, { status: 'in_progress' });
    await edit(worker, doneAt - HOUR, { status: 'review' });
    await edit(manager, doneAt, { status: 'done' });
  }

  // A visitor may have changed somebody's role or manager since the last start.
  const passRefusal = (error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
  };
  await Promise.all(
    days.flatMap((date) => routineWork.map((job) => finish(date, job).catch(passRefusal))),
  );
}

async function tell(sample: Sample, story: Story) {
  const { people, today, now, act } = sample;
  const { to, dueIn, items = [], ticked = 0, steps = [], talk = [], ...fields } = story;
  const worker = people.find(({ fullName, email }) => fullName === to || email === to);
  if (!worker) return;
  const manager = managerOf(sample, worker);

  let at = now - (2 + Math.max(0, -(dueIn ?? 0))) * DAY - Math.round(chance(story.title) * DAY);
  const later = () => (at += 3 * HOUR);
  const { id, edit } = await assign(sample, manager, at, {
    ...fields,
    progress: 0,
    assigneeId: worker.id,
    dueAt: dueIn === undefined ? null : addDays(today, dueIn),
    checklist: items.map((text, index) => ({ id: `item-${index}`, text })),
  });

  for (const status of steps) {
    await edit(status === 'cancelled' ? manager : worker, later(), { status });
    if (status !== 'in_progress') continue;
    const checklistEdits = items
      .slice(0, ticked)
      .map((_, index) => ({ op: 'change' as const, id: `item-${index}`, done: true }));
    await edit(worker, later(), { progress: story.progress, checklistEdits });
  }

  for (const [turn, words] of talk.entries()) {
    const [author, other] = turn % 2 === 0 ? [worker, manager] : [manager, worker];
    const text = words.replace('@', `@${other.fullName}`);
    const mentionIds = text === words ? [] : [other.id];
    const body = { parentType: 'task', parentId: id, text, mentionIds } as const;
    await act(author, later(), (change) => addComment(change, { body }));
  }
}
