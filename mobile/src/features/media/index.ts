// A `url` here is a record's `avatarUrl`, `imageUrl` or `Media['url']`, never a link.
export { discardPicked } from '@/platform/device/files/picked';
export type { PickedFile, PickedImage } from '@/platform/device/files/types';
export { FileRow, formatFileSize } from './file-row';
export { Gallery } from './gallery';
export { linkTo } from './links';
export { forgetCachedMedia, forgetMedia, keepMedia, localMedia, openMedia } from './local-media';
export { MediaImage } from './media-image';
export { pickFiles, pickImages, prepareImages } from './pick';
export { PickedImages } from './picked-images';
export { titleFromFile } from './title-from-file';
export { uploadMedia, useUploads } from './upload';
export { useMediaSource } from './use-media-source';
export { ImagePager } from './viewer/lazy-image-pager';
