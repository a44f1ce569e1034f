import type { NewTask, TaskStatus } from '@allone/domain/tasks';
import { signInsByRole } from './company';

export interface Story extends Pick<
  NewTask,
  'title' | 'description' | 'priority' | 'progress' | 'repeat'
> {
  /** The assignee's name or e-mail address. Their manager creates the task. */
  to: string;
  /** Days from today. */
  dueIn?: number;
  items?: string[];
  ticked?: number;
  steps?: TaskStatus[];
  /** The assignee and the manager in turn. An @ names the other. */
  talk?: string[];
}

const started: TaskStatus[] = ['in_progress'];
const inReview: TaskStatus[] = ['in_progress', 'review'];

export const currentWork: Story[] = [
  {
    title: 'Send the hotel group its yearly quote',
    description: 'Twelve hotels, three blends. They decide at the end of the month.',
    to: 'Nguyễn Minh Đức',
    priority: 'high',
    dueIn: 0,
    progress: 50,
    items: ['Confirm volumes', 'Get prices from Finance', 'Write the offer', 'Send samples'],
    ticked: 2,
    steps: started,
    talk: ['@ they ask for 8% off above a tonne. May I?', 'Up to 6%, with free delivery.'],
  },
  { title: 'Update last month’s visit reports', to: 'Nguyễn Minh Đức', dueIn: -2 },
  {
    title: 'Shortlist cafés for the cold brew trial',
    to: 'Nguyễn Minh Đức',
    dueIn: 2,
    progress: 100,
    steps: inReview,
    talk: ['Eight cafés, all within reach of the morning van.'],
  },
  { title: 'Tidy the customer list', to: 'Nguyễn Minh Đức', priority: 'low' },
  { title: 'Book the stand at the food fair', to: 'Priya Raman', priority: 'high', dueIn: 5 },
  { title: 'Design the gift box', to: '王小明', dueIn: 1, progress: 100, steps: inReview },
  { title: 'Export papers for Hamburg', to: 'Tom Becker', dueIn: -1, progress: 75, steps: started },
  { title: 'Call back the airport shop', to: 'Sofia Álvarez', dueIn: 1 },
  { title: 'Print the old price list', to: 'Sofia Álvarez', dueIn: -3, steps: ['cancelled'] },
  {
    title: 'Sales forecast for next quarter',
    to: 'Lina Okafor',
    dueIn: 4,
    progress: 25,
    steps: started,
  },
  { title: 'Plan the first-aid course', to: signInsByRole['HR admin'], dueIn: 9 },
  { title: 'Renew the factory’s lease', to: signInsByRole.Leadership, dueIn: 12 },
  {
    title: 'Reconcile supplier accounts',
    to: 'Võ Thị Lan',
    dueIn: 3,
    progress: 50,
    steps: started,
  },
  {
    title: 'Replace the belt on line 2',
    to: 'Ivan Petrov',
    priority: 'high',
    dueIn: -4,
    progress: 25,
    steps: started,
    talk: ['@ the part is held up at customs.'],
  },
  { title: 'Calibrate the scales', to: 'Fatima Zahra', dueIn: 6, repeat: 'monthly' },
  { title: 'Budget for the third shop', to: 'Grace Tan', dueIn: 2, progress: 100, steps: inReview },
];

export const openingChecklist: Story = {
  title: 'Open the shop',
  to: 'Anna Kowalska',
  dueIn: 0,
  repeat: 'daily',
  items: ['Count the float', 'Check the fridge’s temperature', 'Brew the tasting pot', 'Unlock'],
};

export const routineWork = [
  ['Sales', 'Follow up open quotes'],
  ['Sales', 'Answer the wholesale enquiries'],
  ['Finance', 'Check expense claims'],
  ['Factory', 'Inspect the incoming leaf'],
  ['Factory', 'Clean the blending drum'],
  ['Factory', 'Count packaging stock'],
  ['Shops', 'Restock the shelves'],
  ['Shops', 'Change the window display'],
] as const;
