import { addDays, DAY, datesIn, HOUR, instantAt, weekdayOf } from '@allone/domain/calendar';
import type { NewTask, TaskEdit, TaskStatus } from '@allone/domain/tasks';
import { addComment } from '#modules/comments/index';
import { createTask, updateTask } from '#modules/tasks/index';
import type { Row } from '#platform/database/index';
import { Refusal } from '#platform/errors';
import { chance, type Sample, type SamplePerson } from './sample';
import { currentWork, openingChecklist, routineWork, type Story } from './tasks-stories';

const DAYS_OF_HISTORY = 30;
/** How long a story that begins overdue stays so. */
const DAYS_TOLD_OVERDUE = 5;
const OPEN_STEPS: TaskStatus[] = ['todo', 'in_progress', 'review'];

export async function addTasks(sample: Sample) {
  const { count, last } = await sample.db
    .selectFrom('tasks')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.max<string | null>('finishedOn').as('last'),
    ])
    .executeTakeFirstOrThrow();
  await addHistory(sample, last ?? '');
  if (count > 0) return catchUp(sample);
  await Promise.all([...currentWork, openingChecklist].map((story) => tell(sample, story)));
}

/** A visitor may have changed somebody's role or manager since the last start. */
function passRefusal(error: unknown) {
  if (!(error instanceof Refusal)) throw error;
}

/** The stories' tasks that have had their time are finished and set again, so none pile up. */
async function catchUp(sample: Sample) {
  for (const story of [...currentWork, openingChecklist]) {
    const { title, dueIn = 0, repeat } = story;
    const daysLeftOverdue = dueIn < 0 ? DAYS_TOLD_OVERDUE - dueIn : 0;
    const tasks = await sample.db
      .selectFrom('tasks')
      .select(['id', 'creatorId', 'status', 'checklist', 'dueAt'])
      .where('title', '=', title)
      .where('status', 'in', OPEN_STEPS)
      .where('dueDate', '<', addDays(sample.today, -daysLeftOverdue))
      .execute();
    try {
      for (const task of tasks) await finishOld(sample, task, daysLeftOverdue);
      if (tasks.length > 0 && !repeat) await tell(sample, story);
    } catch (error) {
      passRefusal(error);
    }
  }
}

type OldTask = Pick<Row<'tasks'>, 'id' | 'creatorId' | 'status' | 'checklist' | 'dueAt'>;

async function finishOld({ people, director, now, act }: Sample, task: OldTask, daysLate: number) {
  const creator = people.find(({ id }) => id === task.creatorId) ?? director;
  const at = (task.dueAt ?? now) + daysLate * DAY - 8 * HOUR;
  const edit = (body: TaskEdit) =>
    act(creator, at, (change) => updateTask(change, { params: { id: task.id }, body }));

  await edit({
    checklistEdits: task.checklist.map(({ id }) => ({ op: 'change', id, done: true })),
  });
  for (const status of OPEN_STEPS.slice(OPEN_STEPS.indexOf(task.status) + 1))
    await edit({ status });
  await edit({ status: 'done' });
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
