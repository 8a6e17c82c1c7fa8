/** Browsers give locks only to pages on HTTPS or on the same computer. */
export const tabLock = async (name: string, job: () => Promise<void>): Promise<void> => {
  await (window.isSecureContext ? navigator.locks.request(name, job) : job());
};
