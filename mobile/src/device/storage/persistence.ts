/** A phone never evicts an app's documents or databases, so there is nothing to ask for. */
export async function askForLastingStorage(): Promise<void> {}
