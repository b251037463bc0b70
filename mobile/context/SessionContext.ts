import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';
import type { Profile } from '../services/session/profile';
import type { ActiveSession } from '../services/session/sessionManager';

export const SessionContext = createContext<ActiveSession | null>(null);
export const ProfileContext = createContext<Profile | null>(null);

export function useActiveSession(): ActiveSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}
