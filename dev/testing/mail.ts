import type { ServerHandle } from '../fakes/nodeRuntime';

/** The code in the latest mail to the address, or undefined when no such mail has arrived. */
export async function findMailedCode({ api }: ServerHandle, email: string): Promise<string | undefined> {
  const request = { method: 'GET', headers: {}, signal: new AbortController().signal } as const;
  const response = await api.fetch(`${api.baseUrl}/dev/mail?to=${encodeURIComponent(email)}`, request);
  return /^[A-Z2-9]{6}$/m.exec(await response.text())?.[0];
}
