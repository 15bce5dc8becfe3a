export interface Position {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const KM_PER_DEGREE_OF_LATITUDE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

const toOneDecimal = (degrees: number) => Math.round(degrees * 10) / 10;

/** Good to about 11 km: enough for a forecast, too little to find a home. */
export const coarsePosition = ({ lat, lon }: Position): Position => ({
  lat: toOneDecimal(lat),
  lon: toOneDecimal(lon),
});

const haversine = (degrees: number) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;

/** Along the surface, so it holds across the date line and the poles. */
export function distanceKm(from: Position, to: Position): number {
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const share = haversine(to.lat - from.lat) + narrowing * haversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, share)));
}
