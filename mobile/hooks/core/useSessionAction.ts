import { useCallback } from 'react';
import { useActiveSession } from '../../context/SessionContext';
import type { Session } from '../../services/session/session';

/** A service function without its session parameter. */
export type SessionAction<Service> = Service extends (
  session: Session,
  ...parameters: infer Parameters
) => infer Value
  ? (...parameters: Parameters) => Value
  : never;

export function useSessionAction<Parameters extends unknown[], Value>(
  service: (session: Session, ...parameters: Parameters) => Value,
): (...parameters: Parameters) => Value {
  const { session } = useActiveSession();
  return useCallback((...parameters) => service(session, ...parameters), [service, session]);
}
