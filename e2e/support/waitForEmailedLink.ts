import type { ApiServer } from './ApiServer';
import { expect } from './fixtures';

/** Returns the first emailed URL that has this `path` and a token. */
export async function waitForEmailedLink(server: ApiServer, path: string): Promise<string> {
  const urlPattern = new RegExp(`^http\\S+${path}\\?token=\\S+$`, 'm');
  await expect.poll(() => server.output).toMatch(urlPattern);
  const [url = ''] = urlPattern.exec(server.output) ?? [];
  return url;
}
