import { postLimits } from '@allone/domain/feed';
import ImagePlus from 'lucide-react-native/icons/image-plus';

import { PickedImages, pickImages, type PickedImage } from '@/features/media';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';

interface ImagesFieldProps {
  images: PickedImage[];
  onChange: (images: PickedImage[]) => void;
}

export function ImagesField({ images, onChange }: ImagesFieldProps) {
  const room = postLimits.images - images.length;
  const add = async () => onChange([...images, ...(await pickImages({ limit: room }))]);

  return (
    <Group
      padded
      footer={t('feed.imageCount', { number: images.length, limit: postLimits.images })}
    >
      {images.length > 0 && <PickedImages images={images} onChange={onChange} />}
      {room > 0 && (
        <Button variant="quiet" icon={ImagePlus} label={t('feed.addImages')} onPress={add} />
      )}
    </Group>
  );
}
