import type { Slip } from '@allone/domain/staff';
import { escape } from 'es-toolkit';

import { printPage } from '@/platform/device/print';
import { serverAddress } from '@/platform/device/server-address';
import { useAccount } from '@/platform/session';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { toast } from '@/ui/overlay/toast';

// Ten to a sheet of A4 or Letter, with dashes to cut along.
const STYLE = `
  @page { margin: 10mm }
  body { margin: 0; font: 10pt/1.35 system-ui, sans-serif; color: #000; background: #fff }
  section { display: inline-block; vertical-align: top; box-sizing: border-box; width: 50%;
    min-height: 50mm; padding: 3.5mm 5mm; border: 1px dashed #888; break-inside: avoid;
    overflow-wrap: anywhere }
  h2 { margin: 0; font-size: 12pt }
  p { margin: 0; font-size: 8pt }
  table { margin: 1.5mm 0; border-spacing: 0 }
  th { padding-right: 3mm; text-align: left; font-size: 9pt; font-weight: 400; white-space: nowrap }
  td { font: 600 10pt ui-monospace, monospace }`;

/** Words sign-in slips, and prints them. They live in memory only. */
export function useSlips() {
  const { company } = useAccount();
  const { dateTime } = useCompanyTime();

  /** Labelled as the sign-in screen labels its fields. */
  const linesOf = (slip: Slip) => [
    { label: t('staff.slips.address'), value: serverAddress() },
    { label: t('accounts.companyCode'), value: company.code },
    { label: t('accounts.login'), value: slip.employeeCode },
    { label: t('accounts.password'), value: slip.temporaryPassword },
  ];
  const noteOf = (slip: Slip) => t('staff.slips.note', { time: dateTime(slip.expiresAt) });

  function htmlOf(slip: Slip) {
    const rows = linesOf(slip).map(
      ({ label, value }) => `<tr><th>${escape(label)}</th><td>${escape(value)}</td></tr>`,
    );
    const place = `<p>${escape(company.name)} · ${escape(slip.department)}</p>`;
    return `<section><h2>${escape(slip.fullName)}</h2>${place}<table>${rows.join('')}</table><p>${escape(noteOf(slip))}</p></section>`;
  }

  /** False if printing failed. */
  async function print(slips: Slip[]) {
    const head = `<meta charset="utf-8"><title>${escape(t('staff.slips.title'))}</title><style>${STYLE}</style>`;
    try {
      await printPage(`<!doctype html>${head}${slips.map(htmlOf).join('')}`);
      return true;
    } catch {
      toast.error(t('staff.slips.printFailed'));
      return false;
    }
  }

  return { linesOf, noteOf, print };
}
