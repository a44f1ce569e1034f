import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { Upload } from '../../api';
import type { ImageOrigin, PickedFile } from './types';

/** Android's picker throws when asked for more. A limit of 0 leaves it to the system. */
const MOST_ASKED_FOR = 100;

/** Opens the system's picker. Null means that the camera is not allowed. */
export async function chooseImages(origin: ImageOrigin, limit: number): Promise<Upload[] | null> {
  if (origin === 'camera' && !(await requestCameraPermissionsAsync()).granted) return null;
  const launch = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit > MOST_ASKED_FOR ? 0 : limit,
    orderedSelection: true,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? 'photo.jpg',
    type: mimeType ?? 'image/jpeg',
  }));
}

/** `types` are media types, such as `application/pdf`. With none, any file will do. */
export async function chooseFiles(types: string[], multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: types.length > 0 ? types : '*/*', multiple });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    file: { uri, name, type: mimeType ?? 'application/octet-stream' },
    // The picker does not always tell it.
    size: new File(uri).size,
  }));
}
