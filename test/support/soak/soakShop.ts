import { randomUUID } from 'node:crypto';
import type { ActionInput, ActionName } from '../../../contracts/actions';
import { DAY_MS, SECOND_MS } from '../../../contracts/durations';
import { processJob } from '../../../functions/src/jobs/processJob';
import { createTestShop, type TestMember, type TestShop } from '../backend/testShop';
import { createFaultyNetwork, isRefusal } from './faultyNetwork';
import type { Random } from './random';
import { createSoakPhone } from './soakPhone';

const EXTRA_STAFF_NAMES = ['Ada Staff', 'Bo Staff', 'Cy Staff', 'Di Staff', 'Ed Staff'];

export type SoakShop = Awaited<ReturnType<typeof createSoakShop>>;

/** A business of ten members on duty, whose every request and job is subject to faults. */
export async function createSoakShop(random: Random) {
  const shop = await createTestShop();
  const extraStaff = await Promise.all(
    EXTRA_STAFF_NAMES.map(name => shop.addMember('staff', name)),
  );
  const staff = [shop.staff, shop.secondStaff, shop.thirdStaff, ...extraStaff];
  const managers = [shop.owner, shop.manager];
  const members = [...managers, ...staff];
  await Promise.all(members.map(member => shop.callAction(member, 'setOnDuty', { onDuty: true })));
  await shop.callPlatformOrThrow('stock_items.upsert', {
    items: [{ itemId: 'oat', sku: 'OAT', name: 'Oat milk' }],
  });
  const network = createFaultyNetwork(random);
  const phones = await Promise.all(
    members.map(member => createSoakPhone(shop, member, random, network)),
  );

  /** Repeats `request` until it is answered, while the media store fails at random. */
  function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    return network.sendUntilAnswered(() => {
      shop.mediaStore.setFault(random.hasChance(30) ? 'fail' : 'none');
      return request();
    });
  }

  const callAction: TestShop['callAction'] = (member, action, input) =>
    sendRequest(() => shop.callAction(member, action, input));

  const callPlatform: TestShop['callPlatformOrThrow'] = (type, data) => {
    const eventId = randomUUID();
    return sendRequest(async () => {
      const { status, body } = await shop.callPlatform(type, data, { eventId });
      if (status !== 200) {
        throw new Error(`Route "${type}" answered ${status}: ${JSON.stringify(body)}`);
      }
      return body;
    });
  };

  /** Has all `callers` call `action` at once. Returns those whom the server accepted, even if the response was lost. */
  async function callConcurrently<Name extends ActionName>(
    callers: TestMember[],
    action: Name,
    getInput: (member: TestMember) => ActionInput<Name>,
  ) {
    const winners = new Set<TestMember>();
    await Promise.all(
      callers.map(member =>
        sendRequest(async () => {
          await shop.callAction(member, action, getInput(member));
          winners.add(member);
        }).catch(error => (isRefusal(error) ? undefined : Promise.reject(error))),
      ),
    );
    return winners;
  }

  /** Delivers some stored jobs, in random order and some twice, while outside systems fail at random. */
  async function runSomeJobs() {
    shop.clock.advanceTime(2 * SECOND_MS);
    for (const { id } of random.shuffle(await shop.listJobs()).filter(() => random.hasChance(70))) {
      shop.platformGateway.isFailing = random.hasChance(30);
      shop.pushGateway.isFailing = random.hasChance(30);
      // A rejected delivery leaves its job stored, as a trigger that will be retried does.
      await Promise.allSettled(
        Array.from({ length: random.hasChance(15) ? 2 : 1 }, () => processJob(shop.context, id)),
      );
    }
  }

  /** Ends all faults and lets every retry and deadline pass. */
  async function finishJobs() {
    shop.mediaStore.setFault('none');
    shop.platformGateway.isFailing = false;
    shop.pushGateway.isFailing = false;
    shop.clock.advanceTime(2 * DAY_MS);
    await shop.runDueJobs();
  }

  /** Returns the data of the events of `type` that the platform holds once it has discarded duplicates. */
  function listEvents(type: string): object[] {
    const events = shop.platformGateway.sentEvents.filter(event => event.type === type);
    return [...new Map(events.map(event => [event.id, event.data])).values()];
  }

  return {
    shop,
    random,
    network,
    staff,
    managers,
    members,
    phones,
    callAction,
    callPlatform,
    callConcurrently,
    runSomeJobs,
    finishJobs,
    listEvents,
  };
}
