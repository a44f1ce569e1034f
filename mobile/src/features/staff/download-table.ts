import { download } from '@/platform/api';
import { saveFile } from '@/platform/device/files/save';
import { t } from '@/text';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';

export async function downloadTable(
  route: 'GET /users/export' | 'GET /users/template',
  name: string,
  format: 'xlsx' | 'csv',
) {
  toast.info(t('staff.users.preparing'));
  try {
    await saveFile(`${name}.${format}`, await download(route, { query: { format } }));
  } catch (error) {
    showFailure(error);
  }
}
