import { judgeEligibility } from '@allone/domain/attendance';
import type { Site } from '@allone/domain/sites';

import { isSimulator } from '@/platform/device/identity';
import { usePosition } from '@/platform/device/use-position';
import { useWifi } from '@/platform/device/use-wifi';

/** What the device says of where it is, and what the server will make of that. */
export function useWhereabouts(sites: Site[], rosteredSiteId: string | null) {
  const position = usePosition();
  // Phones give the Wi-Fi name only once Location is allowed.
  const wifi = useWifi(position.status);
  const mock = isSimulator() || (position.fix?.mocked ?? null);
  const evidence = { position: position.fix, wifiName: wifi?.name ?? null, mock: mock === true };

  // The map can show this one before there is a position.
  const expectedSite = sites.find(({ id }) => sites.length === 1 || id === rosteredSiteId) ?? null;

  const eligibility = judgeEligibility(evidence, sites, rosteredSiteId);
  return { position, wifi, mock, expectedSite, eligibility };
}

export type Whereabouts = ReturnType<typeof useWhereabouts>;
