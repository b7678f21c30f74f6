import { client } from './generated/client.gen';

/** Makes a URL from a response, such as an image's, absolute. */
export function resolveApiUrl(relativeUrl: string): string {
  return `${client.getConfig().baseURL}${relativeUrl}`;
}
