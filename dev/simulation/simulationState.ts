import { getCompany } from '@carreta/domain/queries/company';
import { createCustomer } from '@carreta/mobile/services/entities/customerService';
import { createRoute } from '@carreta/mobile/services/entities/routeService';
import { deleteLocalData } from '@carreta/mobile/services/session/session';
import type { RestoreBackup } from './backups';
import { createSimulatedPhone, type SimulatedPhone } from './simulatedPhone';
import { createRandom, type Random } from '@carreta/domain/utils/random';
import type { DevServer } from '../server/devServer';
import { addTestUser, synchronizeSessions } from '../testing/accounts';
import { buildCustomerFields } from '../testing/builders';
import { createRouteScenario, type RouteScenario } from '../testing/routeScenario';

const WAREHOUSE_UNITS = 200;
const TRUCK_UNITS = 20;
export const INITIAL_UNITS = WAREHOUSE_UNITS + TRUCK_UNITS;

/** A document as the phone that made it saved it. */
export interface IssuedDocument {
  table: 'orders' | 'payments' | 'creditNotes';
  id: string;
  phone: SimulatedPhone;
  /** Set when its phone was replaced by a backup before the server had it. */
  mayBeLost?: boolean;
}

export interface SimulationState {
  server: DevServer;
  random: Random;
  companyId: string;
  scenario: RouteScenario;
  adminPhone: SimulatedPhone;
  phones: SimulatedPhone[];
  documents: IssuedDocument[];
  delayedRequests: (() => Promise<unknown>)[];
  restoreBackup: RestoreBackup | null;
  /** How often each fault was injected. */
  faultCounts: Map<string, number>;
}

/** An administrator and two sellers who share a truck and a customer, so that their offline work conflicts. */
export async function createSimulationState(
  server: DevServer,
  seed: number,
  faultCounts: Map<string, number>,
): Promise<SimulationState> {
  const scenario = await createRouteScenario(server, {
    warehouseUnits: WAREHOUSE_UNITS,
    truckUnits: TRUCK_UNITS,
    product: { price: '4.43', taxPercent: '13' },
  });
  const { admin, seller, truckId, customerId } = scenario;
  const secondSeller = await addTestUser(server, admin);

  const secondCustomerId = await createCustomer(
    admin,
    buildCustomerFields({ name: 'Soda', creditLimitCents: 100_00, creditDays: 8 }),
    null,
  );
  const routeFields = {
    name: 'Barva',
    weekdays: '1',
    sellerId: secondSeller.userId,
    truckId,
    archivedAt: null,
  };
  await createRoute(admin, routeFields, [customerId, secondCustomerId]);
  await synchronizeSessions(admin);
  const { id: companyId } = await getCompany(admin.reader);
  await Promise.all([admin, seller, secondSeller].map(deleteLocalData));

  const adminPhone = await createSimulatedPhone(server, admin.email);
  const phones = [
    adminPhone,
    await createSimulatedPhone(server, seller.email),
    await createSimulatedPhone(server, secondSeller.email),
  ];
  return {
    server,
    random: createRandom(seed),
    companyId,
    scenario,
    adminPhone,
    phones,
    documents: [],
    delayedRequests: [],
    restoreBackup: null,
    faultCounts,
  };
}
