import type { Context } from '../../context.ts';
import { createFieldError } from '../../http/errors.ts';
import type { Site } from '../weather/site-forecasts.ts';
import type { Job, UpdateJobInput } from './schemas.ts';

type SiteInput = Pick<UpdateJobInput, 'clientId' | 'propertyId' | 'address' | 'lat' | 'lng'>;

/** Where a job is and whom it is for. */
export type JobSite = Pick<Job, 'clientId' | 'propertyId' | 'address' | 'lat' | 'lng'>;

export const EMPTY_SITE: JobSite = { clientId: null, propertyId: null, address: '', lat: null, lng: null };

/** Applies `input` to `site`. A newly chosen property supplies the address and client that `input` omits. */
export async function resolveJobSite(context: Context, site: JobSite, input: SiteInput): Promise<JobSite> {
  const { propertyId = site.propertyId } = input;
  const property = propertyId && propertyId !== site.propertyId ? await getProperty(context, propertyId) : undefined;
  const { address = property?.address ?? site.address, clientId = property?.clientId ?? site.clientId } = input;

  const sitesAtAddress = [property, site].filter((candidate) => candidate?.address === address);
  const { lat = null, lng = null } = [input, ...sitesAtAddress].find(isGeocoded) ?? {};
  return { clientId, propertyId, address, lat, lng };
}

function isGeocoded(site: Partial<Site> | undefined): boolean {
  return typeof site?.lat === 'number' && typeof site.lng === 'number';
}

function getProperty({ database }: Context, id: string) {
  return database
    .selectFrom('properties')
    .select(['fullAddress as address', 'lat', 'lng', 'clientId'])
    .where('id', '=', id)
    .where('archived', '=', false)
    .executeTakeFirstOrThrow(() => createFieldError('propertyId', 'This property is no longer in the directory.'));
}
