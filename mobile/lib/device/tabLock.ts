/** Runs a job while no other browser tab runs one under the same name. */
export type TabLock = (name: string, job: () => Promise<void>) => Promise<void>;

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const tabLock = undefined as TabLock | undefined;
