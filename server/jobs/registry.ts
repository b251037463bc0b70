import { deleteExpiredRowsJob } from './deleteExpiredRowsJob';
import type { Job } from './jobQueue';
import { mailFiscalDocumentJob } from '../ebilling/delivery/mailFiscalDocumentJob';
import { sendFiscalDocumentJob } from '../ebilling/sending/sendFiscalDocumentJob';
import { sendMailJob } from '../mail/sendMailJob';
import { purgeFiscalArchiveJob } from '../privacy/purgeFiscalArchiveJob';
import { deleteExpiredTrackPointsJob } from '../tracking/deleteExpiredTrackPointsJob';

export const ALL_JOBS: readonly Job[] = [
  deleteExpiredRowsJob,
  deleteExpiredTrackPointsJob,
  mailFiscalDocumentJob,
  purgeFiscalArchiveJob,
  sendFiscalDocumentJob,
  sendMailJob,
];
