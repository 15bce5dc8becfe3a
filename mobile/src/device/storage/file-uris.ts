const SCHEME = 'file://';

export function toFileUri(path: string): string {
  return SCHEME + encodeURI(path);
}

export function toFilePath(uri: string): string {
  return uri.startsWith(SCHEME) ? decodeURI(uri.slice(SCHEME.length)) : uri;
}
