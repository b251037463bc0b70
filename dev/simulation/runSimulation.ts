import { deleteLocalData } from '@carreta/mobile/services/session/session';
import { COMMON_FAULTS, RESTORE_FAULTS } from './faults';
import { assertFinalInvariants, assertTruckStockMatchesMoves } from './invariants';
import { attemptSync } from './simulatedPhone';
import { createSimulationState, type SimulationState } from './simulationState';
import { performUserAction } from './userActions';
import type { DevServer } from '../server/devServer';

const STEP_COUNT = 60;
const STEP_DURATION_MS = 10 * 60_000;
/** To sign in again, to push, to resend after a restore that a later phone completes, and to pull the result. */
const FINAL_SYNC_ROUND_COUNT = 4;

async function deliverDelayedRequests({ delayedRequests }: SimulationState): Promise<void> {
  for (const sendRequest of delayedRequests.splice(0)) {
    await sendRequest();
  }
}

/** Throws when an invariant breaks. The seed fixes every choice, but not how concurrent requests interleave. */
export async function runSimulation(
  server: DevServer,
  seed: number,
  faultCounts = new Map<string, number>(),
): Promise<{ documentCount: number }> {
  server.clock.setTime('2027-01-12T15:00:00Z');
  const state = await createSimulationState(server, seed, faultCounts);
  const { random, phones } = state;
  const restoreFault = random.pickItem(Object.entries(RESTORE_FAULTS));
  const faults = [...Object.entries(COMMON_FAULTS), restoreFault, restoreFault];

  for (let step = 0; step < STEP_COUNT; step++) {
    server.clock.advanceTime(STEP_DURATION_MS);
    const phone = random.pickItem(phones);
    if (random.getBoolean(0.4)) {
      await performUserAction(state, phone);
    } else if (random.getBoolean(0.4)) {
      await attemptSync(server, phone);
      await deliverDelayedRequests(state);
    } else {
      const [name, injectFault] = random.pickItem(faults);
      faultCounts.set(name, (faultCounts.get(name) ?? 0) + 1);
      await injectFault(state, phone);
    }
    await assertTruckStockMatchesMoves(state, phone);
  }

  await deliverDelayedRequests(state);
  for (let round = 0; round < FINAL_SYNC_ROUND_COUNT; round++) {
    for (const phone of phones) {
      await attemptSync(server, phone);
    }
  }
  await assertFinalInvariants(state);
  await Promise.all(phones.map((phone) => deleteLocalData(phone.session)));
  return { documentCount: state.documents.length };
}
