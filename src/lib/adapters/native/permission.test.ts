import { createNativePermission } from './permission';

function createPermission(response) {
  return createNativePermission({ get: async () => response, request: async () => response });
}

test('reports an expired one-time grant as undetermined', async () => {
  const permission = createPermission({ status: 'denied', canAskAgain: true });

  expect(await permission.get()).toBe('undetermined');
});

test('reports a request that the user has just declined as denied', async () => {
  const permission = createPermission({ status: 'denied', canAskAgain: true });

  await permission.request();

  expect(await permission.get()).toBe('denied');
});

test('reports a permission that the system no longer prompts for as denied', async () => {
  const permission = createPermission({ status: 'denied', canAskAgain: false });

  expect(await permission.get()).toBe('denied');
});
