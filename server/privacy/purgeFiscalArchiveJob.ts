import dayjs from 'dayjs';
import { z } from 'zod';
import { defineJob } from '../jobs/jobQueue';

const RETENTION_YEARS = 5;

export const purgeFiscalArchiveJob = defineJob({
  name: 'purge_fiscal_archive',
  schedule: '30 9 * * *',
  payloadSchema: z.unknown(),
  async run({ database, clock }) {
    const oldestKeptDate = dayjs(clock.getTime()).subtract(RETENTION_YEARS, 'year').format('YYYY-MM-DD');
    await database.connection.deleteFrom('fiscalArchive').where('issueDate', '<', oldestKeptDate).execute();
  },
});
