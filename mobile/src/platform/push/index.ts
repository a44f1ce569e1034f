export { pushGateway, pushLocally, type PushGateway } from './push-gateway';
export * from './system-alerts';
export type * from './types';
