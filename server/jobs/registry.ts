import { deleteExpiredRowsJob } from './deleteExpiredRowsJob';
import type { Job } from './jobQueue';
import { sendMailJob } from '../mail/sendMailJob';

export const ALL_JOBS: readonly Job[] = [deleteExpiredRowsJob, sendMailJob];
