import type { Sample } from './sample';

export async function addDocuments(_sample: Sample) {}
