import { useQueryClient } from '@tanstack/react-query';
import { useActiveSession } from '../../context/SessionContext';
import type { ApiClient } from '../../services/http/apiClient';

/** Sends a request that changes something on the server, then refreshes what the screens show. */
export function useServerRequest(): ApiClient['sendRequest'] {
  const { session, syncScheduler } = useActiveSession();
  const queryClient = useQueryClient();
  return async (endpoint, input) => {
    const output = await session.api.sendRequest(endpoint, input);
    await Promise.all([syncScheduler.requestSync(), queryClient.invalidateQueries({ queryKey: ['server'] })]);
    return output;
  };
}
