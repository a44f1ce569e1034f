import { judgeEligibility } from '@allone/domain/attendance';
import type { Site } from '@allone/domain/sites';

import { isSimulator } from '@/platform/device/identity';
import { usePosition } from '@/platform/device/use-position';
import { useWifi } from '@/platform/device/use-wifi';

/** What the device says of where it is, and what the server will make of that. */
export function useWhereabouts(sites: Site[]) {
  const position = usePosition();
  // Phones give the Wi-Fi name only once Location is allowed.
  const wifi = useWifi(position.status);
  const mock = isSimulator || (position.fix?.mocked ?? null);
  const evidence = { position: position.fix, wifiName: wifi?.name ?? null, mock: mock === true };

  // With one site, the map can show it before there is a position.
  const onlySite = sites.length === 1 ? (sites[0] ?? null) : null;

  return { position, wifi, mock, onlySite, eligibility: judgeEligibility(evidence, sites) };
}

export type Whereabouts = ReturnType<typeof useWhereabouts>;
