import { locateWith, type LocationOutcome } from './location-outcome';

export async function locateSilently(): Promise<LocationOutcome> {
  if (!isSecureContext) return { status: 'insecure' };
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'granted') return locateWith(navigator.geolocation);
  return { status: state === 'denied' ? 'denied' : 'unasked' };
}

export const askAndLocate = async (): Promise<LocationOutcome> =>
  isSecureContext ? locateWith(navigator.geolocation) : { status: 'insecure' };
