import { instantSchema } from '@carreta/domain/models/primitives';
import { z } from 'zod';
import { findDraft, saveDraft } from '../database/drafts';
import type { Session } from '../session/session';

const CONSENT_KEY = 'trackingConsent';
const consentSchema = z.object({ acceptedAt: instantSchema });

/** The system permission is not consent: another user, or a customer's pin, may have obtained it. */
export async function hasTrackingConsent({ database }: Session): Promise<boolean> {
  return (await findDraft(database, CONSENT_KEY, consentSchema)) !== null;
}

export function saveTrackingConsent({ database, runtime }: Session): Promise<void> {
  return saveDraft(database, CONSENT_KEY, { acceptedAt: runtime.getTime().toISOString() });
}
