import type { Upload } from '../../api';
import type { ImageOrigin, PickedFile } from './types';

function openChooser(accept: string, multiple: boolean, capture?: string): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  if (capture) input.setAttribute('capture', capture);
  // Safari tells nothing of an input that is not in the page.
  input.hidden = true;
  document.body.append(input);

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

export function chooseImages(origin: ImageOrigin, limit: number): Promise<Upload[] | null> {
  return openChooser('image/*', limit > 1, origin === 'camera' ? 'environment' : undefined);
}

export async function chooseFiles(types: string[], multiple: boolean): Promise<PickedFile[]> {
  const files = await openChooser(types.join(), multiple);
  return files.map((file) => ({ file, size: file.size }));
}
