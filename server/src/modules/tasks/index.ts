import type { Feature } from '#platform/features/index';

export const tasksFeature: Feature = {};
