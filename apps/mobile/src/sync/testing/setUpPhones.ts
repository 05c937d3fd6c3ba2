import { type ApiServer, startApiServer } from '../../../../../dev/harness/apiServer';
import { createSubject, TestPhone } from './testPhone';

interface TwoPhones {
  subject: string;
  first: TestPhone;
  second: TestPhone;
}

type StartPhone = (subject: string, server?: ApiServer) => Promise<TestPhone>;

/** Runs one real server for the test file. Each phone is stopped after its test. */
export function setUpPhoneFactory(): StartPhone {
  const phones: TestPhone[] = [];
  let sharedServer: Promise<ApiServer> | undefined;

  afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.stop())));
  afterAll(async () => (await sharedServer)?.stop());

  return async (subject, ownServer) => {
    const server = ownServer ?? (await (sharedServer ??= startApiServer()));
    const phone = await TestPhone.start(server.url, subject);
    phones.push(phone);
    return phone;
  };
}

/** Gives each test two synced phones of one new account. */
export function setUpTwoPhones(): TwoPhones {
  const startPhone = setUpPhoneFactory();
  const phones = {} as TwoPhones;

  beforeEach(async () => {
    phones.subject = createSubject();
    phones.first = await startPhone(phones.subject);
    phones.second = await startPhone(phones.subject);
    await Promise.all([phones.first.sync(), phones.second.sync()]);
  });
  return phones;
}
