import type { Command } from './command';
import { companyCommands } from './company/companyCommands';
import { customerCommands } from './customers/customerCommands';
import { issueFiscalDocumentCommand } from './ebilling/issueFiscalDocument';
import { officeCommands } from './officeCommands';
import { routeRunCommands } from './routeRuns/routeRunCommands';
import { salesCommands } from './sales/salesCommands';

export const ALL_COMMANDS: readonly Command[] = [
  ...companyCommands,
  ...customerCommands,
  ...officeCommands,
  ...routeRunCommands,
  ...salesCommands,
  issueFiscalDocumentCommand,
];

export function findCommand(type: string): Command | undefined {
  return ALL_COMMANDS.find((command) => command.type === type);
}
