import { sql } from 'kysely';
import type { Task } from './task.ts';

/** Fills `lat` and `lng` of the rows of `table` that have `address` and no coordinates. */
export const geocodeAddressTask: Task<{ table: 'jobs' | 'properties' | 'company'; address: string }> = {
  name: 'geocode-address',
  async run({ database, geocoder }, { table, address }) {
    const coordinates = await geocoder?.findCoordinates(address);
    if (!coordinates) return;
    await sql`
      update ${sql.table(table)} set lat = ${coordinates.lat}, lng = ${coordinates.lng}
      where address = ${address} and lat is null
    `.execute(database);
  },
};
