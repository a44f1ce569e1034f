import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { retry } from 'es-toolkit';
import which from 'which';
import { freePort } from './ports';
import { fromRoot } from './root';
import { Failure, runQuietly, start, stop } from './run';

const OWN_COPY = fromRoot('.cache/seaweedfs');

/** The one on PATH, else conda-forge's, which is fetched once. */
async function weedProgram() {
  const onPath = which.sync('weed', { nothrow: true });
  const own = path.join(OWN_COPY, 'bin/weed');
  if (onPath || existsSync(own)) return onPath ?? own;

  const conda = ['micromamba', 'mamba', 'conda'].find((name) =>
    which.sync(name, { nothrow: true }),
  );
  if (!conda) throw new Failure("Put SeaweedFS's weed on PATH, or install micromamba to fetch it.");
  const from = ['--override-channels', '--channel', 'conda-forge'];
  await runQuietly(conda, ['create', '--yes', '--prefix', OWN_COPY, ...from, 'seaweedfs=4']);
  return own;
}

/** Starts a private S3 store on loopback, in a temporary folder. */
export async function startSeaweedFs() {
  const program = await weedProgram();
  const folder = await mkdtemp(path.join(tmpdir(), 'allone-seaweedfs-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'allone', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const settings: Record<string, string | number | boolean> = {
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    dir: folder,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 100,
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    settings[`${part}.port`] = await freePort();
    settings[`${part}.port.grpc`] = await freePort();
  }
  for (const part of ['filer', 's3']) settings[`${part}.localSocket`] = `${part}.sock`;
  const flags = Object.entries(settings).map(([name, value]) => `-${name}=${value}`);
  const server = start(program, ['server', ...flags], { cwd: folder, stdio: 'ignore' });
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
  });

  function untilAccepted(url: string, request: RequestInit) {
    async function send() {
      const response = await client.fetch(url, request);
      if (!response.ok) throw new Failure(`SeaweedFS answered ${await response.text()}`);
    }
    return retry(send, { retries: 300, delay: 200 });
  }

  return {
    /** The settings of a new, empty bucket. It waits for the store to come up. */
    async createBucket() {
      const url = `http://127.0.0.1:${settings['s3.port']}/${randomUUID()}`;
      await untilAccepted(url, { method: 'PUT' });
      // It makes buckets before it has a volume to store their files in.
      await untilAccepted(`${url}/trial`, { method: 'PUT', body: randomUUID().repeat(1000) });
      return { S3_BUCKET_URL: url, S3_ACCESS_KEY_ID: accessKey, S3_SECRET_ACCESS_KEY: secretKey };
    },

    async stop() {
      await stop(server, 'SIGKILL');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
