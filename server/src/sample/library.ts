import type { Sample } from './sample';

export async function addLibrary(_sample: Sample) {}
