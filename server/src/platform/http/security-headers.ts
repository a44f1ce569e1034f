import type { FastifyInstance } from 'fastify';

type Policy = Record<string, string[]>;

const APP_POLICY: Policy = {
  'default-src': ["'self'"],
  // The PDF viewer decodes scanned pages in WebAssembly.
  'script-src': ["'self'", "'wasm-unsafe-eval'"],
  // Tamagui and React Native for Web write their styles as the app runs.
  'style-src': ["'self'", "'unsafe-inline'"],
  'img-src': ["'self'", 'blob:', 'data:'],
  'font-src': ["'self'", 'blob:', 'data:'],
  'connect-src': ["'self'", 'blob:', 'data:'],
  'worker-src': ["'self'", 'blob:'],
  'object-src': ["'none'"],
  'base-uri': ["'none'"],
  'form-action': ["'self'"],
  'frame-ancestors': ["'none'"],
};

const GOOGLE_MAPS = ['https://maps.googleapis.com', 'https://maps.gstatic.com'];
const GOOGLE_MAPS_POLICY: Policy = {
  'script-src': GOOGLE_MAPS,
  'style-src': ['https://fonts.googleapis.com'],
  'img-src': ['https://*.googleapis.com', 'https://*.gstatic.com'],
  'font-src': ['https://fonts.gstatic.com'],
  'connect-src': ['https://*.googleapis.com', 'https://*.gstatic.com'],
};

/** Nothing that the API sends, an uploaded file included, may act as a page. */
const API_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

function pageHeaders(withGoogleMaps: boolean) {
  const extra = withGoogleMaps ? GOOGLE_MAPS_POLICY : {};
  const directives = Object.entries(APP_POLICY).map(([name, sources]) =>
    [name, ...sources, ...(extra[name] ?? [])].join(' '),
  );
  return {
    ...API_HEADERS,
    'content-security-policy': directives.join('; '),
    'cross-origin-opener-policy': 'same-origin',
    'permissions-policy': 'geolocation=(self), camera=(self), microphone=()',
    // A Maps key is restricted by the origin that this sends.
    'referrer-policy': 'strict-origin',
    'x-frame-options': 'DENY',
  };
}

export function sendSecurityHeaders(http: FastifyInstance, withGoogleMaps: boolean) {
  const forPages = pageHeaders(withGoogleMaps);
  http.addHook('onRequest', (request, reply, done) => {
    const forApi = request.routeOptions.url?.startsWith('/api/');
    reply.headers(forApi ? API_HEADERS : forPages).header('x-request-id', request.id);
    if (request.protocol === 'https') reply.header('strict-transport-security', 'max-age=31536000');
    done();
  });
}
