import { siteFields, type Site } from '@allone/domain/sites/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

const DEFAULT_RADIUS_M = 100;

export function useSiteForm(site?: Site) {
  return useForm({
    resolver: zodResolver(siteFields),
    defaultValues: { name: '', radiusM: DEFAULT_RADIUS_M, wifiNames: [] },
    // A cached site may be old. Its newer copy fills the fields that have not been touched.
    values: site && siteFields.parse(site),
    resetOptions: { keepDirtyValues: true },
  });
}

export type SiteFormState = ReturnType<typeof useSiteForm>;
