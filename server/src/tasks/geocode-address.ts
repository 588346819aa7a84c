import { sql } from 'kysely';
import type { Task } from './task.ts';

const ADDRESS_COLUMNS = { jobs: 'address', properties: 'fullAddress', company: 'address' };

/** Fills `lat` and `lng` of the rows of `table` that have `address` and no coordinates. */
export const geocodeAddressTask: Task<{ table: keyof typeof ADDRESS_COLUMNS; address: string }> = {
  name: 'geocode-address',
  async run({ database, geocoder }, { table, address }) {
    const coordinates = await geocoder?.findCoordinates(address);
    if (!coordinates) return;
    await sql`
      update ${sql.table(table)} set lat = ${coordinates.lat}, lng = ${coordinates.lng}
      where ${sql.ref(ADDRESS_COLUMNS[table])} = ${address} and lat is null
    `.execute(database);
  },
};
