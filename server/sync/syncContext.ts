import type { RowEncoder } from './rowEncoder';
import type { ServerContext } from '../serverContext';

export interface SyncContext extends ServerContext {
  encodeRows: RowEncoder;
}
