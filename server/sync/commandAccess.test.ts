import { backUpCompany, backUpPhone } from '@carreta/dev/simulation/backups';
import { addTestUser, createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { ADMIN_COMMAND_SAMPLES, SELLER_COMMAND_SAMPLES } from '@carreta/dev/testing/commandSamples';
import { createCompleteScenario } from '@carreta/dev/testing/completeScenario';
import { enableEBilling } from '@carreta/dev/testing/eBilling';
import { test as serverTest } from '@carreta/dev/testing/fixtures';
import { listPendingEnvelopes, pushRawCommand } from '@carreta/dev/testing/rawCommands';
import { sellUnits } from '@carreta/dev/testing/routeScenario';
import { changeAccessEndpoint } from '@carreta/domain/api/team';
import { ALL_COMMANDS } from '@carreta/domain/commands/registry';
import { getCompany } from '@carreta/domain/queries/company';
import { expect } from 'vitest';

const SAMPLES = { ...ADMIN_COMMAND_SAMPLES, ...SELLER_COMMAND_SAMPLES };
const ALL_TYPES = ALL_COMMANDS.map((command) => command.type);

/** They refer to no existing row, so they create one in the sender's own company. */
const SELF_CONTAINED_TYPES = ['createCategory', 'createPriceList', 'createWarehouse'];

/** A route can be reassigned while its former seller works offline, so these are kept for review. */
const REVIEWED_TYPES = ['applyCreditNote', 'createCustomer', 'startRouteRun'];

function excludeTypes(excludedTypes) {
  return ALL_TYPES.filter((type) => !excludedTypes.includes(type));
}

async function createSampleScenario(server) {
  const scenario = await createCompleteScenario(server);
  await sellUnits(scenario.seller, scenario, 1);
  server.clock.advanceTime(-60_000);
  await enableEBilling(scenario.admin);
  server.clock.advanceTime(60_000);
  await synchronizeSessions(scenario.seller, scenario.admin);
  return {
    ...scenario,
    reviewItem: await scenario.admin.reader.selectFrom('reviewItems').selectAll().executeTakeFirstOrThrow(),
  };
}

/** Performs the sample action on its owner's phone, takes the queued payload and undoes the action. */
async function capturePayload(scenario, type) {
  const owner = type in ADMIN_COMMAND_SAMPLES ? scenario.admin : scenario.seller;
  const restorePhone = await backUpPhone(owner.database);
  await SAMPLES[type](scenario);
  const { payload } = (await listPendingEnvelopes(owner)).find((envelope) => envelope.type === type);
  await restorePhone();
  return { owner, payload };
}

const test = serverTest.extend({
  pushSample: [
    async ({ fileServer: server }, provide) => {
      const scenario = await createSampleScenario(server);
      const { admin } = scenario;
      const senders = {
        otherCompany: await createTestCompany(server),
        otherSeller: await addTestUser(server, admin),
        deactivatedAdmin: await addTestUser(server, admin, { role: 'admin' }),
      };
      await admin.api.sendRequest(changeAccessEndpoint, {
        userId: senders.deactivatedAdmin.userId,
        isActive: false,
      });
      const restoreCompany = await backUpCompany(
        server.context.database.connection,
        (await getCompany(admin.reader)).id,
      );
      const samples = new Map();
      for (const type of ALL_TYPES) {
        samples.set(type, await capturePayload(scenario, type));
      }

      await provide(async (senderName, type) => {
        const { owner, payload } = samples.get(type);
        const outcome = await pushRawCommand({ ...senders, owner }[senderName], type, payload);
        if (outcome.reason === null) {
          await restoreCompany();
        }
        return outcome;
      });
    },
    { scope: 'file' },
  ],
});

test.for(ALL_TYPES)('applies %s from its owner', async (type, { pushSample }) => {
  expect(await pushSample('owner', type)).toMatchObject({ reason: null });
});

test.for(excludeTypes([...SELF_CONTAINED_TYPES, 'transferStock']))(
  'rejects %s from another company',
  async (type, { pushSample }) => {
    expect(await pushSample('otherCompany', type)).toMatchObject({ status: 'rejected', reason: 'forbidden' });
  },
);

// A location id does not name its table, so another company's warehouse reads as a truck that has not arrived.
test('leaves transferStock from another company deferred', async ({ pushSample }) => {
  expect(await pushSample('otherCompany', 'transferStock')).toMatchObject({ status: 'deferred' });
});

test.for(excludeTypes(REVIEWED_TYPES))('rejects %s from another seller', async (type, { pushSample }) => {
  expect(await pushSample('otherSeller', type)).toMatchObject({ status: 'rejected', reason: 'forbidden' });
});

test.for(REVIEWED_TYPES)('flags %s from another seller', async (type, { pushSample }) => {
  expect(await pushSample('otherSeller', type)).toMatchObject({ status: 'flagged' });
});

test.for(ALL_TYPES)('holds %s from a deactivated user', async (type, { pushSample }) => {
  expect(await pushSample('deactivatedAdmin', type)).toMatchObject({
    status: 'deferred',
    reason: 'awaiting_approval',
  });
});
