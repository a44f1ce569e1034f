import type { Sample } from './sample';

export async function addShifts(_sample: Sample) {}
