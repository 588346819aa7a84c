import type { Disk } from 'flydrive';
import type { Logger } from 'pino';
import type { Database } from './db/database.ts';
import type { Geocoder } from './integrations/geocoder.ts';
import type { Mailer } from './integrations/mailer.ts';
import type { WeatherProvider } from './integrations/weather-provider.ts';
import type { SignInRateLimiters } from './modules/auth/rate-limiters.ts';
import type { SigningKeys } from './modules/auth/tokens.ts';
import type { Actor } from './modules/employees/access.ts';
import type { TaskQueue } from './tasks/task.ts';

interface Clock {
  now(): Date;
}

/** What a service needs from outside the process. Inside `runInTransaction`, `database` is the transaction. */
export interface Context {
  database: Database;
  clock: Clock;
  logger: Logger;
  timeZone: string;
  signingKeys: SigningKeys;
  rateLimiters: SignInRateLimiters;
  taskQueue: TaskQueue;
  mailer: Mailer;
  fileStorage: Disk;
  /** Null when WEATHER_URL is not set. */
  weatherProvider: WeatherProvider | null;
  /** Null when GEOCODER_URL is not set. */
  geocoder: Geocoder | null;
}

export interface RequestContext extends Context {
  actor: Actor;
}
