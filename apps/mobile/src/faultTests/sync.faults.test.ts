import { syncInOrder, createSubject } from '../sync/testing/testPhone';
import { AppCrash } from './testing/appCrash';
import { HTTP_FAULT_COUNTS, setUpInjector } from './testing/faultInjector';
import {
  IS_FULL_RUN,
  planFaults,
  setUpServer,
  TEST_TIMEOUT_MS,
  verifyFaultCount,
} from './testing/faultRun';
import { setUpUsers } from './testing/users';

const MAX_STATEMENTS_BEFORE_CRASH = 25;

const getServer = setUpServer();
const getInjector = setUpInjector(getServer);
const startUser = setUpUsers(getServer);

jest.setTimeout(TEST_TIMEOUT_MS);

/** Adds an animal and renames one of the phone's own. `farm` records what the app confirmed. */
async function editFarm({ phone, farm }, random) {
  const name = `Name ${random(1_000_000)}`;
  const id = await phone.addAnimal({ name });
  farm.set(id, name);
  const editedId = [...farm.keys()][random(farm.size)];
  await phone.editAnimal(editedId, { name: `${name} edited` });
  farm.set(editedId, `${name} edited`);
}

async function crashDuringWork(device, injector) {
  device.crash.crashAfter(injector.random(MAX_STATEMENTS_BEFORE_CRASH));
  while (!device.crash.hasCrashed) {
    await device.phone
      .sync()
      .then(() => editFarm(device, injector.random))
      .catch(() => undefined);
  }
  injector.faultCount += 1;
  await device.crash.restartApp();
}

function getNamesById(rows) {
  return new Map(rows.map(({ id, name }) => [id, name]));
}

test('two phones and the server end with exactly the saved records', async () => {
  const injector = getInjector();
  const subject = createSubject();
  const devices = [];
  for (const phone of [await startUser(subject), await startUser(subject)]) {
    await phone.sync();
    devices.push({ phone, crash: await AppCrash.install(phone), farm: new Map() });
  }
  const faults = planFaults({ ...HTTP_FAULT_COUNTS, killApp: IS_FULL_RUN ? 100 : 6 });

  for (const fault of faults) {
    const device = devices[injector.random(devices.length)];
    await editFarm(device, injector.random);
    if (fault === 'killApp') {
      await crashDuringWork(device, injector);
    } else {
      injector.injectOnce(device.phone, '/sync', fault);
      await device.phone.sync().catch(() => undefined);
    }
    await injector.recover();
  }
  const [first, second] = devices.map(({ phone }) => phone);
  await syncInOrder(first, second);
  await injector.recover({ retainedRequestCount: 0 });
  await syncInOrder(first, second);

  const expectedNames = new Map(devices.flatMap(({ farm }) => [...farm]));
  const serverRows = await injector.database.listRows('SELECT id, name FROM animal');
  expect(getNamesById(serverRows)).toEqual(expectedNames);
  expect(getNamesById(await first.listAnimals())).toEqual(expectedNames);
  expect(await second.listAnimals()).toEqual(await first.listAnimals());
  for (const phone of [first, second]) {
    expect(await phone.getCounts()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  }
  verifyFaultCount('Sync', injector.faultCount, faults.length);
});
