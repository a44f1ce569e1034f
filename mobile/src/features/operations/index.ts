export { ReportingBoundary } from './reporting-boundary';
export { UpdateGate } from './update-gate';
