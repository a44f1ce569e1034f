import { createSite } from '#modules/sites/index';
import type { Sample } from './sample';

export const sampleSites = {
  office: {
    name: 'Head office',
    lat: 10.7769,
    lng: 106.7009,
    radiusM: 150,
    wifiNames: ['Lotus-Office'],
  },
  factory: {
    name: 'Factory',
    lat: 10.8412,
    lng: 106.8098,
    radiusM: 300,
    wifiNames: ['Lotus-Factory'],
  },
  shop: {
    name: 'Riverside shop',
    lat: 10.7872,
    lng: 106.7498,
    radiusM: 80,
    wifiNames: ['Lotus-Shop'],
  },
};

export async function addSites({ db, hr, now, act }: Sample) {
  if (await db.selectFrom('sites').select('id').executeTakeFirst()) return;
  await act(hr, now, async (change) => {
    for (const body of Object.values(sampleSites)) await createSite(change, { body });
  });
}
