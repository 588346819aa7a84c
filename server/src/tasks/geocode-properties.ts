import type { Task } from './task.ts';

/** A property as it was when the task was enqueued. */
interface PropertyLocation {
  id: string;
  fullAddress: string;
  lat: number | null;
}

/** Geocodes imported properties in a queue of its own, so that a large import delays no job's coordinates. */
export const geocodePropertiesTask: Task<{ properties: PropertyLocation[] }> = {
  name: 'geocode-properties',
  async run({ database, geocoder }, { properties }) {
    for (const { id, fullAddress, lat } of properties) {
      const coordinates = await geocoder?.findCoordinates(fullAddress);
      if (!coordinates) continue;
      await database
        .updateTable('properties')
        .set(coordinates)
        .where('id', '=', id)
        .where('fullAddress', '=', fullAddress)
        .where('lat', 'is not distinct from', lat)
        .execute();
    }
  },
};
