import { getHealth } from './generated';

let offsetMs = 0;

/** The server's current time in milliseconds. Use it instead of Date.now() for any deadline. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}

/** Keeps the previous offset if the server is unreachable. */
export async function measureClockOffset(): Promise<void> {
  const requestTime = Date.now();
  const { data } = await getHealth({ throwOnError: false });
  if (data) {
    offsetMs = Date.parse(data.serverTime) - (requestTime + Date.now()) / 2;
  }
}
