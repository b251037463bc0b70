import type { CustomerFields } from '@carreta/domain/models/customer';
import { createCustomer } from '@carreta/mobile/services/entities/customerService';
import { createRoute } from '@carreta/mobile/services/entities/routeService';
import type { DemoCompany, DemoCustomer, DemoRoute } from './demoCompany';
import { getItemAt } from '@carreta/domain/utils/collections';
import { type Random } from '@carreta/domain/utils/random';
import { buildCustomerFields } from '../testing/builders';

/** The sellers take turns, so each has one route for every weekday. */
const AREAS = [
  { name: 'Heredia Centro', weekdays: '036', stopCount: 14, latitude: 9.9985, longitude: -84.117 },
  { name: 'Alajuela Norte', weekdays: '036', stopCount: 14, latitude: 10.029, longitude: -84.207 },
  { name: 'Tibás y Moravia', weekdays: '036', stopCount: 14, latitude: 9.961, longitude: -84.065 },
  { name: 'Barva', weekdays: '14', stopCount: 13, latitude: 10.021, longitude: -84.123 },
  { name: 'Belén', weekdays: '14', stopCount: 13, latitude: 9.979, longitude: -84.186 },
  { name: 'Santo Domingo', weekdays: '14', stopCount: 13, latitude: 9.98, longitude: -84.09 },
  { name: 'San Rafael', weekdays: '25', stopCount: 13, latitude: 10.013, longitude: -84.099 },
  { name: 'Santa Bárbara', weekdays: '25', stopCount: 13, latitude: 10.038, longitude: -84.158 },
  { name: 'San Isidro', weekdays: '25', stopCount: 13, latitude: 10.017, longitude: -84.056 },
];

// The two lengths have no common factor, so no name repeats.
const SHOP_TYPES = 'Pulpería,Súper,Soda,Minisúper,Abastecedor,Licorera,Panadería'.split(',');
const SHOP_NAMES =
  'La Esquina,Las Flores,El Parque,San Josecito,El Alto,La Cima,El Trigal,Doña Chela,Los Ángeles,La Amistad,El Cruce,Don Beto,La Guaria,El Roble,Santa Lucía,La Económica,El Higuerón,Mercedes,La Carreta'.split(
    ',',
  );
const LANDMARKS = 'de la iglesia,de la escuela,del parque,de la plaza,del Ebais,del mercado'.split(',');
const DIRECTIONS = ['norte', 'sur', 'este', 'oeste'];
const USUAL_PRODUCT_COUNT = 4;

function buildCustomer(random: Random, index: number, priceListId: string): CustomerFields {
  const shopType = getItemAt(SHOP_TYPES, index);
  const name = `${shopType} ${getItemAt(SHOP_NAMES, index)}`;
  const isSupermarket = shopType === 'Súper';
  const hasCredit = isSupermarket || random.getBoolean(0.35);
  return buildCustomerFields({
    name,
    legalName: isSupermarket ? `${name} S.A.` : null,
    taxIdType: isSupermarket ? 'legal' : 'physical',
    taxIdNumber: `${isSupermarket ? '3101' : '401'}${random.getInteger(100_000, 999_999)}`,
    phone: `2${random.getInteger(200, 299)} ${random.getInteger(1000, 9999)}`,
    email: isSupermarket ? `compras${index}@carreta.test` : null,
    address: `${random.getInteger(1, 6) * 50} m ${random.pickItem(DIRECTIONS)} ${random.pickItem(LANDMARKS)}`,
    creditLimitCents: hasCredit ? random.getInteger(3, 8) * 50_000_00 : 0,
    creditDays: hasCredit ? random.pickItem([8, 8, 15, 30]) : 0,
    priceListId: isSupermarket ? priceListId : null,
  });
}

/** Creates each area's customers on a loop around its center, and the route through them. */
export async function seedRoutes(
  { admin, sellers, products, random }: DemoCompany,
  priceListId: string,
): Promise<DemoRoute[]> {
  const routes: DemoRoute[] = [];
  let customerCount = 0;
  for (const [areaIndex, { name, weekdays, stopCount, latitude, longitude }] of AREAS.entries()) {
    const customers: DemoCustomer[] = [];
    for (let stopIndex = 0; stopIndex < stopCount; stopIndex++) {
      const angle = (2 * Math.PI * stopIndex) / stopCount;
      const radiusDegrees = 0.005 + 0.005 * random.getFraction();
      const fields = {
        ...buildCustomer(random, customerCount++, priceListId),
        latitude: Number((latitude + radiusDegrees * Math.sin(angle)).toFixed(6)),
        longitude: Number((longitude + radiusDegrees * Math.cos(angle)).toFixed(6)),
      };
      customers.push({
        id: await createCustomer(admin, fields, null),
        usualProductIds: [
          ...new Set(Array.from({ length: USUAL_PRODUCT_COUNT }, () => random.pickItem(products).id)),
        ],
        paymentProbability: random.getBoolean(0.2) ? 0.05 : 0.45,
      });
    }
    const seller = getItemAt(sellers, areaIndex);
    const fields = {
      name,
      weekdays,
      sellerId: seller.session.userId,
      truckId: seller.truckId,
      archivedAt: null,
    };
    routes.push({
      id: await createRoute(
        admin,
        fields,
        customers.map((customer) => customer.id),
      ),
      weekdays,
      seller,
      customers,
    });
  }
  return routes;
}
