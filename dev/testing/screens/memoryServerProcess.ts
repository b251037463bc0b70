import { createMemoryServer } from '../../server/memoryServer';

// Jest's React Native environment cannot host a Node server, so screen tests fork this script.
async function main(): Promise<void> {
  const server = await createMemoryServer();
  process.once('disconnect', () => process.exit());
  process.send?.(await server.fastify.listen({ host: '127.0.0.1', port: 0 }));
}

void main();
