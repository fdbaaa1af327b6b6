import { setTimeout as sleep } from 'node:timers/promises';

import type { ApiSchemas } from '@/lib/api/types';
import { createTrip } from '@/lib/journal/tripEdits';

import type { FakeAdapters } from '../../fakes/createFakeAdapters';
import { readServerRecords, type ServerRecords } from '../journalRecords';
import type { TestAccount } from '../testAccount';
import { addTinySpot } from '../tinyPhotos';
import { SyncModel } from './model';
import { createFaultyNetwork } from './networkFaults';
import { SimulatedPhone } from './simulatedPhone';
import type { Step } from './steps';
import { performUserAction } from './userActions';

interface Simulation {
  model: SyncModel;
  phones: SimulatedPhone[];
}

function createSimulation(account: TestAccount, devices: FakeAdapters[]): Simulation {
  const model = new SyncModel();

  async function recordAcceptedSpots(request: Request, response: Response): Promise<void> {
    if (!response.ok || !request.url.endsWith('/spots')) return;
    const { spots } = (await response.clone().json()) as ApiSchemas['SpotBatchOutput'];
    for (const spot of spots) model.recordAcceptance(spot);
  }

  const phones = devices.map(
    (device, phoneIndex) =>
      new SimulatedPhone(device, createFaultyNetwork(recordAcceptedSpots), account, (records) =>
        model.recordRestamps(phoneIndex, records),
      ),
  );
  return { model, phones };
}

/** Gives both phones one trip with one spot, so that the first steps can already conflict. */
async function shareFirstTrip({ model, phones }: Simulation): Promise<void> {
  await phones[0]!.runAction(async (scope) => {
    const trip = await createTrip(scope, { title: 'First trip', timeZone: 'Europe/Lisbon' });
    model.recordCreation(0, trip);
    model.recordCreation(0, await addTinySpot(scope, trip.id));
  });
  for (const phone of phones) await phone.completeSync();
}

async function performStep({ model, phones }: Simulation, step: Step): Promise<void> {
  const phone = phones[step.phoneIndex]!;
  const { connectivity } = phone.device;
  await sleep(step.delayMs);
  switch (step.kind) {
    case 'startSync':
      return phone.startSync();
    case 'completeSync':
      return phone.completeSync();
    case 'toggleConnection': {
      const isOffline = (await connectivity.getConnectionType()) === 'none';
      return connectivity.setConnectionType(isOffline ? 'wifi' : 'none');
    }
    case 'networkFault':
      return phone.network.scheduleFault(step.fault, step.passedRequestCount);
    case 'clockJump':
      phone.clock.errorMs = step.clockErrorMs;
      return;
    case 'kill':
      return phone.scheduleKill(step.passedWriteCount);
    default:
      return phone.runAction((scope) => performUserAction({ scope, phone, model, step }));
  }
}

/** Without faults, one round must send everything and a second must bring it to the other phone. */
async function finishSyncing({ phones }: Simulation): Promise<void> {
  for (const phone of phones) await phone.waitForSyncs();
  for (const phone of phones) phone.clearFaults();
  for (const phone of [...phones, ...phones]) await phone.completeSync();
}

/** Performs `steps` on two phones of `account`, then lets both sync without faults. */
export async function runSimulation(
  account: TestAccount,
  devices: [FakeAdapters, FakeAdapters],
  steps: Step[],
): Promise<Simulation & { server: ServerRecords }> {
  const simulation = createSimulation(account, devices);
  await shareFirstTrip(simulation);
  for (const step of steps) await performStep(simulation, step);
  await finishSyncing(simulation);
  return { ...simulation, server: await readServerRecords(account) };
}
