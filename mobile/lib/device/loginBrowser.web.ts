import type { loginBrowser as onPhones } from './loginBrowser';

/** The page itself goes to the provider, and is loaded anew on the way back. */
export const loginBrowser: typeof onPhones = {
  returnTo: () => `${window.location.origin}/`,

  open: async (url) => window.location.assign(url),

  onReturn(listener) {
    const { code, error } = Object.fromEntries(new URLSearchParams(window.location.search));
    if (code ?? error) {
      window.history.replaceState(null, '', window.location.pathname);
      listener({ code, error });
    }
    return () => undefined;
  },
};
