import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { Config } from '../config.ts';

export function createFileStorage(config: Config): Disk {
  return new Disk(new FSDriver({ location: config.MEDIA_DIRECTORY, visibility: 'private' }));
}
