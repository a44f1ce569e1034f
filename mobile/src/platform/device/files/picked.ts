import { Directory, File, Paths } from 'expo-file-system';

import type { PickedFile } from './types';

/** Where in the cache the pickers and `shrink` leave their copies. No library removes them. */
const FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

/** Removes the app's copy of something picked, and never the person's own file. */
export function discardPicked({ file }: Pick<PickedFile, 'file'>) {
  if (!('uri' in file)) return;
  const copy = new File(file.uri);
  if (FOLDERS.includes(copy.parentDirectory.name) && copy.exists) copy.delete();
}

export function discardAllPicked() {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
