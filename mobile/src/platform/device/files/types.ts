import type { Upload } from '../../api';

export interface PickedFile {
  /** What an upload and the outbox take. */
  file: Upload;
  /** In bytes. */
  size: number;
}

export interface PickedImage extends PickedFile {
  /** Shows it until it has been uploaded. */
  uri: string;
  width: number;
  height: number;
}

export type ImageOrigin = 'library' | 'camera';

export const JPEG_QUALITY = 0.85;

export const renamed = (name: string, extension: string) =>
  `${name.replace(/\.[^.]*$/, '')}.${extension}`;
