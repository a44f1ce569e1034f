import type { Feature } from '#platform/features/index';
import type { Services } from '#platform/services';

export function chatFeature(_services: Services): Feature {
  return {};
}
