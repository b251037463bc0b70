import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { startFakeSmtpServer } from '../fakes/fakeSmtpServer';
import type { ServerHandle } from '../fakes/nodeRuntime';

const ENTRY_POINT = join(__dirname, '../../server/main.ts');

export interface ServerProcess extends ServerHandle {
  processId: number | undefined;
  /** Null after a signal that the process did not handle. */
  exitCode: Promise<number | null>;
  getLog(): string;
  stop(signal: NodeJS.Signals): Promise<void>;
}

/** Runs the production entry point on a free loopback port. Its SMTP server is down. */
export async function startServerProcess(databaseUrl: string): Promise<ServerProcess> {
  const smtpServer = await startFakeSmtpServer();
  await smtpServer.close();
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_POINT], {
    env: {
      NODE_ENV: 'production',
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpServer.url,
      ENCRYPTION_KEY: 'ab'.repeat(32),
      PORT: '0',
    },
  });
  const exitCode = once(child, 'close').then(([code]) => code);

  let log = '';
  const baseUrl = await new Promise<string>((resolve, reject) => {
    function appendToLog(chunk: Buffer): void {
      log += chunk;
      const url = /listening at (http:[^"]+)/.exec(String(chunk))?.[1];
      if (url) {
        resolve(url);
      }
    }
    child.stdout.on('data', appendToLog);
    child.stderr.on('data', appendToLog);
    void exitCode.then((code) => reject(new Error(`the server exited with code ${code}:\n${log}`)));
  });

  return {
    api: { baseUrl, fetch },
    clock: { getTime: () => new Date() },
    processId: child.pid,
    exitCode,
    getLog: () => log,
    async stop(signal) {
      child.kill(signal);
      await exitCode;
    },
  };
}
