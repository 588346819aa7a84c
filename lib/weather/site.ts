export interface Coordinates {
  lat: number;
  lng: number;
}

interface AddressedSite {
  address: string;
  lat: number | null;
  lng: number | null;
}

export interface WeatherSite extends Coordinates {
  label: string;
}

/** The phone's position; else the first job that has coordinates; else the office. */
export function selectWeatherSite(
  devicePosition: Coordinates | null,
  jobs: AddressedSite[],
  office: AddressedSite,
): WeatherSite | null {
  if (devicePosition) return { ...devicePosition, label: 'Near you' };

  const candidates = [...jobs.map((job) => ({ ...job, label: job.address })), { ...office, label: 'At the office' }];
  for (const { lat, lng, label } of candidates) {
    if (lat !== null && lng !== null) return { lat, lng, label };
  }
  return null;
}
