import type { ClientEventName, RouteName } from '@allone/domain/contract';
import type { TestRequest } from '../api-client';
import type { TestCompany, TestPerson } from '../test-company';

/** A request that succeeds. An event's payload goes in `body`. */
export interface ProbeRequest extends TestRequest {
  /** Who sends it: by default the HR admin. */
  as?: TestPerson;
  /** Another company's id need not be a 404 here, as in a filter or a bulk action. */
  ignoresUnknownIds?: true;
  /** Other bodies, where one cannot hold every id. */
  variants?: unknown[];
}

/**
 * Sets up what one route or event needs in a company, and returns a request that fills every id
 * that it accepts. The walk then swaps each id in turn for another company's.
 */
export type Probe = (company: TestCompany) => ProbeRequest | Promise<ProbeRequest>;

export type Probes = Partial<Record<RouteName | ClientEventName, Probe>>;

export const noInput: Probe = () => ({});
