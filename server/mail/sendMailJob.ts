import { z } from 'zod';
import { defineJob } from '../jobs/jobQueue';

export const sendMailJob = defineJob({
  name: 'send_mail',
  payloadSchema: z.object({ to: z.string(), subject: z.string(), text: z.string() }),
  run: ({ mailer }, mail) => mailer.sendMail(mail),
});
