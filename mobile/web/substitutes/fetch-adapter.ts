export const getFetch = () => undefined;
export const isFetchAdapter = () => false;
