import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

/** A free port below 32768, where the system never hands one to an outgoing connection. */
export function freePort(): Promise<number> {
  // A random start keeps two commands that look at the same moment apart.
  return getPort({ host: '127.0.0.1', port: portNumbers(randomInt(20_000, 32_000), 32_767) });
}
