import { createFakeServices } from '../fakes/fakeServices';
import { openTestDatabase } from './database';

type FakeServices = ReturnType<typeof createFakeServices>;

/** Creates the services of a fresh install, and a handle on its database to arrange and assert with. */
export async function createTestDevice({
  deviceIndex = 0,
  ...overrides
}: Partial<FakeServices> & { deviceIndex?: number } = {}) {
  const services = { ...createFakeServices(deviceIndex), ...overrides };
  const database = await openTestDatabase({
    ...services,
    connection: await services.openSqlConnection(),
  });
  return { services, database };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
