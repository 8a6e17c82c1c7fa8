import { APP_RETURN_URL } from '@swim/domain/api/requests';
import * as Linking from 'expo-linking';

/** What the server adds to the return address. */
export interface LoginReturn {
  code?: string;
  error?: string;
}

export const loginBrowser = {
  returnTo: (): string => APP_RETURN_URL,

  async open(url: string): Promise<void> {
    await Linking.openURL(url);
  },

  /** Also hears a return that launched the app, which the system may have closed meanwhile. */
  onReturn(listener: (returned: LoginReturn) => void): () => void {
    const hear = ({ url }: { url: string | null }): void => {
      if (!url?.startsWith(APP_RETURN_URL)) return;
      listener(Object.fromEntries(new URLSearchParams(url.split(/[?#]/)[1])));
    };
    void Linking.getInitialURL().then((url) => hear({ url }));
    const subscription = Linking.addEventListener('url', hear);
    return () => subscription.remove();
  },
};
