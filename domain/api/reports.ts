import { defineEndpoint } from './endpoint';
import { reportSchema } from '../reports/report';
import { reportRequestSchema } from '../reports/reportRequest';

export const runReportEndpoint = defineEndpoint({
  method: 'POST',
  path: '/reports/run',
  summary: "Run a report over the company's whole history. A seller receives only their own rows",
  access: 'member',
  input: reportRequestSchema,
  output: reportSchema,
});
