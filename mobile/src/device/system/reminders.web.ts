// A page that is closed can be woken only through a push service.
export const canRemind = false;

export async function askToRemind(): Promise<void> {}

export const mayRemind = async () => false;

export async function setReminders(): Promise<void> {}
