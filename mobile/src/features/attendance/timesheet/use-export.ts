import { exportLayouts } from '@allone/domain/attendance';
import type { DateRange } from '@allone/domain/calendar';
import { useState } from 'react';

import { download } from '@/platform/api';
import { saveFile } from '@/platform/device/files/save';
import { t } from '@/text';
import { chooseAction } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';

const formats = ['xlsx', 'csv'] as const;

/** Asks for the layout and the format, then hands over the file. */
export function useExport() {
  const [busy, setBusy] = useState(false);

  async function start(selection: DateRange & { departmentId?: string; periodId?: string }) {
    const by = await chooseAction({
      title: t('attendance.timesheet.exportRows'),
      actions: exportLayouts.map((value) => ({
        value,
        label: t(`attendance.timesheet.exportBy.${value}`),
      })),
    });
    if (!by) return;
    const format = await chooseAction({
      title: t('attendance.timesheet.exportFormat'),
      actions: formats.map((value) => ({
        value,
        label: t(`attendance.timesheet.formats.${value}`),
      })),
    });
    if (!format) return;

    const name = `timesheet-by-${by}-${selection.from}-to-${selection.to}.${format}`;
    setBusy(true);
    await download('GET /attendance/timesheet/export', { query: { ...selection, by, format } })
      .then((bytes) => saveFile(name, bytes))
      .catch(showFailure);
    setBusy(false);
  }

  return { start, busy };
}
