import { Directory } from 'expo-file-system';

// The disk is the in-memory one that expo-file-system ships for tests.

/** Every file below a folder. */
export function filesIn(folder) {
  if (!folder.exists) return [];
  return folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry]));
}
