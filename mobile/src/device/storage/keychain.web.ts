// A page has no keychain. Local storage is private to the server's origin.
const KEY = 'lookbook.session';

export async function readSecret(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeSecret(value: string): Promise<void> {
  localStorage.setItem(KEY, value);
}

export async function clearSecret(): Promise<void> {
  localStorage.removeItem(KEY);
}
