import type { Scope } from './context';

export interface Provision {
  point: object;
  provider: unknown;
}

/**
 * Lets a feature call on the features that depend on it, without importing them. The lower feature
 * exports the point, and each higher one lists `point.provide(…)` under its `provides`.
 */
export function extensionPoint<Provider>() {
  const point = {
    provide: (provider: Provider): Provision => ({ point, provider }),
    providers: ({ services }: Pick<Scope, 'services'>) =>
      services.provisions
        .filter((provision) => provision.point === point)
        .map((provision) => provision.provider as Provider),
  };
  return point;
}
