import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

/** Returns the URL in the first log line of a server process. */
export async function readServerUrl({ stdout }: ChildProcess) {
  if (!stdout) throw new Error('The stdout of the server process is not a pipe');
  const output = await Promise.race([once(stdout, 'data'), once(stdout, 'end')]);
  const url = /http:[^"]+/.exec(String(output))?.[0];
  if (url === undefined) throw new Error('The server process did not log its URL');
  return url;
}
