import { useLocalSearchParams } from 'expo-router';

import { TaskPage } from './detail/task-page';

export function TaskScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TaskPage key={id} id={id} />;
}
