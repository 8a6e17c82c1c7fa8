/** The web build is served by its own API. */
export function serverUrl(): string {
  return window.location.origin;
}
