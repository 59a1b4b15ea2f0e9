/** The origin of the college's server. In a browser it is the one that served the app. */
export function serverOrigin(): string {
  return location.origin;
}

export function apiUrl(path: string): string {
  return `${serverOrigin()}/api${path}`;
}
