import { createUpdatedInstallation, expectActiveVersion, publishVersion, type UpdateServices } from './updateFixture';

/** Every call that an update from version 2 to version 3 makes, with the version that is active once it is done. */
const STEPS = [
  { method: 'setItem', activeVersion: 2 },
  { method: 'streamFile', activeVersion: 2 },
  { method: 'listDirectories', activeVersion: 2 },
  { method: 'streamFile', activeVersion: 2 },
  { method: 'writeFile', activeVersion: 2 },
  { method: 'computeSha256', activeVersion: 2 },
  { method: 'readText', activeVersion: 2 },
  { method: 'setItem', activeVersion: 3 },
  { method: 'listDirectories', activeVersion: 3 },
  { method: 'deleteDirectory', activeVersion: 3 },
].map((step, stepIndex) => ({ ...step, stepIndex }));

type Service = Record<string, (...parameters: never[]) => Promise<unknown>>;

/** Returns `services` with `afterCall` awaited between the effect of each call and its result. */
function interceptCalls(services: UpdateServices, afterCall: (method: string) => unknown) {
  const wrapService = (service: Service) =>
    Object.fromEntries(
      Object.entries(service).map(([method, call]) => [
        method,
        async (...parameters: never[]) => {
          const result = await call(...parameters);
          await afterCall(method);
          return result;
        },
      ]),
    );
  return {
    storage: wrapService(services.storage),
    guideClient: wrapService(services.guideClient!),
    guideFileStore: wrapService(services.guideFileStore),
  } as Partial<UpdateServices>;
}

/** Updates to version 3. A kill is a call that never returns, so none of the updater's cleanup runs. */
async function runUpdateUntilKill(killStepIndex: number) {
  const installation = await createUpdatedInstallation();
  publishVersion(3);
  let afterCall: (method: string) => unknown = () => {};
  const store = await installation.launchStore(interceptCalls(installation.services, (method) => afterCall(method)));
  const calledMethods: string[] = [];
  await new Promise((resolve) => {
    afterCall = (method) => {
      calledMethods.push(method);
      if (calledMethods.length > killStepIndex) return new Promise(() => resolve(undefined));
    };
    void store.getState().checkForUpdates().then(resolve);
  });
  return { installation, calledMethods };
}

// A killed download leaves its stall timeout pending.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('STEPS lists every call of an update', async () => {
  const { calledMethods } = await runUpdateUntilKill(Infinity);
  expect(calledMethods).toEqual(STEPS.map(({ method }) => method));
});

describe.each(STEPS)('after a kill at step $stepIndex, $method', ({ stepIndex, activeVersion }) => {
  test(`the next launch has the whole of version ${activeVersion}`, async () => {
    const { installation } = await runUpdateUntilKill(stepIndex);
    expectActiveVersion(await installation.launchStore(), activeVersion);
  });

  test('a retry ends on version 3', async () => {
    const { installation } = await runUpdateUntilKill(stepIndex);
    await (await installation.launchStore()).getState().checkForUpdates();
    expectActiveVersion(await installation.launchStore(), 3);
  });
});

test('a file that a kill cut at zero bytes harms neither the old guide nor the retry', async () => {
  const installation = await createUpdatedInstallation();
  await installation.services.guideFileStore.writeFile('3/v3/guide.json', new Uint8Array());
  publishVersion(3);
  const store = await installation.launchStore();
  expectActiveVersion(store, 2);
  await store.getState().checkForUpdates();
  expectActiveVersion(await installation.launchStore(), 3);
});
