import { fileURLToPath } from 'node:url';

// The built server lies in `dist` itself. In development and tests it runs from its source.
const dist = new URL(import.meta.url.endsWith('.ts') ? '../../../dist/' : './', import.meta.url);

export const builtWebApp = fileURLToPath(new URL('web', dist));
