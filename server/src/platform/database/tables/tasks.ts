import type { CalendarDate, Instant } from '@allone/domain/calendar';
import type {
  ChecklistItem,
  TaskChange,
  TaskPriority,
  TaskRepeat,
  TaskSource,
  TaskStatus,
} from '@allone/domain/tasks';
import type { Json } from './columns';

export interface TaskTables {
  tasks: {
    id: string;
    creatorId: string;
    assigneeId: string;
    status: TaskStatus;
    priority: TaskPriority;
    progress: number;
    /** Its place in every list: see `placeInList`. */
    place: number;
    dueAt: Instant | null;
    dueDate: CalendarDate | null;
    dueTime: string | null;
    /** When the next "due soon" or "overdue" notice goes out. */
    alarmAt: Instant | null;
    repeat: TaskRepeat | null;
    /** The series' first date, which remembers the 31st through February. */
    repeatsFrom: CalendarDate | null;
    /** The company date on which it was marked done. Like `onTime`, null unless it was. */
    finishedOn: CalendarDate | null;
    onTime: boolean | null;
    createdAt: Instant;
    updatedAt: Instant;
    closedAt: Instant | null;
    remindedAt: Instant | null;
    source: Json<TaskSource | null>;
    title: string;
    description: string;
    checklist: Json<ChecklistItem[]>;
  };
  taskChanges: {
    taskId: string;
    createdAt: Instant;
    /** Orders the entries of one instant, comments among them. */
    serial: string;
    authorId: string | null;
    changes: Json<TaskChange[]>;
  };
  taskAttachments: {
    taskId: string;
    mediaKey: string;
    createdAt: Instant;
  };
}
