import type { TestCompany } from './test-company';

export const OFFICE = { lat: 10.7769, lng: 106.7009 };
export const OFFICE_WIFI = 'Office-5G';

const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;

/** A fix that many metres north of the office. */
export function fixAt(metres: number, accuracyM: number | null = 10) {
  return { lat: OFFICE.lat + metres / METRES_PER_DEGREE, lng: OFFICE.lng, accuracyM };
}

export function addOffice({ hr }: TestCompany, fields: object = {}) {
  const body = {
    name: 'Head office',
    ...OFFICE,
    radiusM: 100,
    wifiNames: [OFFICE_WIFI],
    ...fields,
  };
  return hr.call('POST /sites', { body });
}
