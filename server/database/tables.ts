import type { CommandOutcome } from '@carreta/domain/api/sync';
import type { Invite } from '@carreta/domain/api/team';
import type { SyncedTableName, SyncedTables } from '@carreta/domain/database/tables';
import type { Environment } from '@carreta/domain/models/eBillingSettings';
import type { BusinessDate, Instant } from '@carreta/domain/models/primitives';
import type { TrackPoint } from '@carreta/domain/models/tracking';

/** One row per company. Every write transaction locks it. */
interface CompanyCounters {
  companyId: string;
  version: number;
  historyToken: string;
  nextDeviceNumber: number;
}

/** Every history token that a company has had. */
interface HistoryToken {
  companyId: string;
  token: string;
  createdAt: Instant;
}

/** The company's version before the first transaction whose latest written date was businessDate. */
interface BusinessDateVersion {
  companyId: string;
  businessDate: BusinessDate;
  previousVersion: number;
}

/** One email can have an account in several companies. The password tells them apart. */
export interface Account {
  userId: string;
  companyId: string;
  email: string;
  passwordHash: string;
  createdAt: Instant;
}

interface PasswordReset {
  userId: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: Instant;
}

interface RateLimit {
  keyHash: string;
  attemptCount: number;
  expiresAt: Instant;
}

interface Session {
  tokenHash: string;
  userId: string;
  companyId: string;
  deviceNumber: number | null;
  lastUsedAt: Instant;
}

interface Device {
  companyId: string;
  deviceNumber: number;
  userId: string;
  /** Null for a device that was registered again after a server restore. */
  name: string | null;
  createdAt: Instant;
  revokedAt: Instant | null;
}

export interface CommandLogEntry extends CommandOutcome {
  companyId: string;
  version: number;
  userId: string;
  deviceNumber: number;
  sequence: number;
  type: string;
  /**
   * The CommandEnvelope as JSON, kept only while the command is deferred because it holds personal data.
   * It is text because jsonb refuses NUL and unpaired surrogates.
   */
  envelope: string | null;
  receivedAt: Instant;
}

interface Photo {
  id: string;
  companyId: string;
  userId: string;
  base64: string;
}

/** Rows of an import preview that the phone has yet to download. */
interface ImportPage {
  companyId: string;
  reviewId: string;
  pageIndex: number;
  rowsJson: string;
  expiresAt: Instant;
}

interface FiscalCredentials {
  companyId: string;
  environment: Environment;
  /** HaciendaCredentials as JSON, encrypted with the server's key. */
  ciphertext: string;
}

/** The exact bytes of a signed document and its reply. The law requires them for five years from issueDate. */
export interface FiscalArchiveEntry {
  companyId: string;
  clave: string;
  environment: Environment;
  issueDate: BusinessDate;
  xmlBase64: string;
  replyBase64: string | null;
}

type VersionedTables = {
  [Table in SyncedTableName]: SyncedTables[Table] & { companyId: string; version: number };
};

export interface ServerTables extends VersionedTables {
  accounts: Account;
  businessDateVersions: BusinessDateVersion;
  commandLog: CommandLogEntry;
  companyCounters: CompanyCounters;
  devices: Device;
  fiscalArchive: FiscalArchiveEntry;
  fiscalCredentials: FiscalCredentials;
  historyTokens: HistoryToken;
  importPages: ImportPage;
  invites: Invite & { companyId: string };
  passwordResets: PasswordReset;
  photos: Photo;
  rateLimits: RateLimit;
  sessions: Session;
  trackPoints: TrackPoint & { companyId: string; routeRunId: string; sellerId: string; truckId: string };
}
