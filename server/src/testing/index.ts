// Free of any test runner, so that server, browser and phone tests can all use it.
export type { TestRequest } from './api-client';
export * from './places';
export { prepareTour } from './sample-tour';
export type { TestSocket } from './socket-client';
export type { TestCompany, TestPerson } from './test-company';
export * from './test-server';
