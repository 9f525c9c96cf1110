import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { HttpsFunction } from 'firebase-functions/https';
import { STYLESHEET } from '@/domain/html/stylesheet';
import type { FunctionDependencies } from '../dependencies';
import { getWebResponse } from './routes';

type Request = Parameters<HttpsFunction>[0];
type Response = Parameters<HttpsFunction>[1];

const STYLESHEET_HASH = createHash('sha256').update(STYLESHEET).digest('base64');

const HEADERS = {
  // No cache may keep a page, so that a revocation takes effect at once.
  'Cache-Control': 'private, no-store',
  'Content-Security-Policy': [
    "default-src 'none'",
    `style-src 'sha256-${STYLESHEET_HASH}'`,
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  // The path of a share link is a secret.
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
  Vary: 'Accept-Encoding',
};

/** Serves the public pages. Cloud Run does not compress responses, so this does. */
export async function handleWebRequest(
  request: Request,
  response: Response,
  dependencies: FunctionDependencies,
): Promise<void> {
  const { status, type, body } = await getWebResponse(request.path, dependencies);
  response.status(status).set(HEADERS).type(type);
  if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(gzipSync(body));
  } else {
    response.send(body);
  }
}
