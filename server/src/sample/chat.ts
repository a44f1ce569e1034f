import type { Sample } from './sample';

export async function addChat(_sample: Sample) {}
