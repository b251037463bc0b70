import type { Session } from '@carreta/mobile/services/session/session';
import type { Random } from '@carreta/domain/utils/random';
import type { DemoProduct } from './seedCatalog';
import type { FakeClock } from '../fakes/fakeClock';

export interface DemoSeller {
  session: Session;
  truckId: string;
}

export interface DemoCustomer {
  id: string;
  usualProductIds: string[];
  /** The chance that a visit collects the balance. */
  paymentProbability: number;
}

export interface DemoRoute {
  id: string;
  weekdays: string;
  seller: DemoSeller;
  customers: DemoCustomer[];
}

export interface DemoCompany {
  /** Shared by the server and all phones. */
  clock: FakeClock;
  random: Random;
  admin: Session;
  sellers: DemoSeller[];
  warehouseId: string;
  products: DemoProduct[];
}
