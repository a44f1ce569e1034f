import type { Feature } from '#platform/features/index';

export const shiftsFeature: Feature = {};
