import type { Feature } from '#platform/features/index';

export const operationsFeature: Feature = {};
