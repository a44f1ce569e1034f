import type { Sample } from './sample';

export async function addFeed(_sample: Sample) {}
