import { spawn } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 500;

/** Exports the web build and serves it at `url`. */
export const PREVIEW_SERVER = {
  // On two cores, Metro's default is one worker.
  command:
    `npx expo export --platform web --output-dir artifacts/web --max-workers ${availableParallelism()} && ` +
    'npx serve --single artifacts/web --listen tcp://127.0.0.1:4173 --no-clipboard --no-request-logging --no-port-switching',
  url: 'http://127.0.0.1:4173',
  env: { EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
};

/** `E2E_BASE_URL` names a server that is already running, such as the one from `npm run dev`. */
export const externalBaseUrl = process.env.E2E_BASE_URL;

async function isResponding(url: string): Promise<boolean> {
  const response = await fetch(url, { method: 'HEAD' }).catch(() => undefined);
  return response !== undefined;
}

/** Runs `task` against `E2E_BASE_URL`, or else against a preview server that lives as long as the task. */
export async function runWithWebServer(task: (baseUrl: string) => Promise<void>): Promise<void> {
  if (externalBaseUrl) return task(externalBaseUrl);

  const { command, url, env } = PREVIEW_SERVER;
  if (await isResponding(url)) throw new Error(`${url} is already in use. Set E2E_BASE_URL to use that server.`);

  // A process group of its own lets one signal stop the shell and its children.
  const server = spawn(command, { shell: true, detached: true, stdio: 'inherit', env: { ...process.env, ...env } });
  function stopServer(): void {
    if (server.pid !== undefined && server.exitCode === null) process.kill(-server.pid);
  }
  process.once('SIGINT', stopServer);

  try {
    while (!(await isResponding(url))) {
      const exitStatus = server.exitCode ?? server.signalCode;
      if (exitStatus !== null) throw new Error(`The preview server exited with status ${exitStatus}`);
      await setTimeout(POLL_INTERVAL_MS);
    }
    await task(url);
  } finally {
    if (server.signalCode === null) stopServer();
  }
}
