import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { ApiConfiguration } from '@carreta/mobile/services/http/apiClient';
import type { ServerHandle } from '../../fakes/nodeRuntime';

/** jest-expo replaces the global fetch with one that needs a native module. */
const fetchWithNodeHttp: ApiConfiguration['fetch'] = (url, { method, headers, body }) =>
  new Promise((resolve, reject) => {
    request(url, { method, headers, agent: false }, (response) =>
      resolve({ status: response.statusCode ?? 0, text: () => text(response) }),
    )
      .on('error', reject)
      .end(body);
  });

export async function startMemoryServer(): Promise<ServerHandle & { stop(): void }> {
  const child = fork(join(__dirname, 'memoryServerProcess.ts'), { execArgv: ['--import', 'tsx'] });
  const [baseUrl] = await once(child, 'message');
  return {
    api: { baseUrl, fetch: fetchWithNodeHttp },
    clock: { getTime: () => new Date() },
    stop: () => child.disconnect(),
  };
}
