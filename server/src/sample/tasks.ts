import type { Sample } from './sample';

export async function addTasks(_sample: Sample) {}
