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
  /** Makes a list longer, where running its probe again does not. */
  addRow?: () => Promise<unknown>;
}

/**
 * Sets up what one route or event needs in a company, and returns a request that fills every id
 * that it accepts. The walk then swaps each id in turn for another company's.
 *
 * The benchmark runs it again and again in one company, on the real clock, so it takes its dates
 * from `company.today()` and works on what earlier runs left.
 */
export type Probe = (company: TestCompany) => ProbeRequest | Promise<ProbeRequest>;

export type Probes = Partial<Record<RouteName | ClientEventName, Probe>>;

let named = 0;

/** For a name that a company may have only once. */
export const unique = (name: string) => `${name}-${++named}`;

export const noInput: Probe = () => ({});
