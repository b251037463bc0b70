import { startRouteRunCommand } from './startRouteRun';
import type { Command } from '../command';

export const routeRunCommands: Command[] = [startRouteRunCommand];
