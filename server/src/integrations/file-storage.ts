import { access, constants, mkdir, open } from 'node:fs/promises';
import path from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { ConfigurationError, type Config } from '../config.ts';

const S3_TIMEOUTS = { connectionTimeout: 5000, socketTimeout: 60_000 };

export function createFileStorage(config: Config): Promise<Disk> {
  return config.s3 ? createS3Storage(config.s3) : createDiskStorage(path.resolve(config.MEDIA_DIRECTORY));
}

async function createS3Storage(config: NonNullable<Config['s3']>): Promise<Disk> {
  // The AWS SDK takes tens of megabytes, which a server with disk storage does not need to load.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new Disk(
    new S3Driver({
      endpoint: config.S3_ENDPOINT,
      region: config.S3_REGION,
      bucket: config.S3_BUCKET,
      credentials: { accessKeyId: config.S3_ACCESS_KEY_ID, secretAccessKey: config.S3_SECRET_ACCESS_KEY },
      forcePathStyle: true,
      requestHandler: S3_TIMEOUTS,
      // Several S3-compatible servers reject the trailing checksums that the SDK sends by default.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      visibility: 'private',
      supportsACL: false,
    }),
  );
}

async function createDiskStorage(directory: string): Promise<Disk> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch {
    throw new ConfigurationError(`MEDIA_DIRECTORY must be a writable directory, received "${directory}"`);
  }
  return new Disk(new DurableDiskDriver({ location: directory, visibility: 'private' }));
}

/** A phone deletes its photo once the upload is acknowledged, so a write must survive a power cut. */
class DurableDiskDriver extends FSDriver {
  override async put(...parameters: Parameters<FSDriver['put']>): Promise<void> {
    await super.put(...parameters);
    await this.flushFile(parameters[0]);
  }

  override async putStream(...parameters: Parameters<FSDriver['putStream']>): Promise<void> {
    await super.putStream(...parameters);
    await this.flushFile(parameters[0]);
  }

  private async flushFile(key: string): Promise<void> {
    const filePath = path.join(String(this.options.location), key);
    for (const entryPath of [filePath, path.dirname(filePath)]) {
      const handle = await open(entryPath);
      await handle.sync().finally(() => handle.close());
    }
  }
}
