// The browser build offers no provider.
export const ProviderArtwork = () => null;
