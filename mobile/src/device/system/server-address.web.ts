/** The server that served the page is the only one that the browser may call. */
export const defaultServerUrl: string = window.location.origin;

export const canChangeServer: boolean = false;

export const needsHttps = (): boolean => false;
