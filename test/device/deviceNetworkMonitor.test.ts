import { emitConnectionState, nativeNetInfo } from '../support/deviceModuleMocks';
// Imported after the mocks, because NetInfo reads its native module on import.
import { createDeviceNetworkMonitor } from '../../src/services/device/deviceNetworkMonitor';

async function createMonitor(state: object) {
  nativeNetInfo.getCurrentState.mockResolvedValue(state);
  const monitor = createDeviceNetworkMonitor();
  await jest.advanceTimersByTimeAsync(0);
  return monitor;
}

const WIFI = { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } };
const CELLULAR = { type: 'cellular', isConnected: true, details: { isConnectionExpensive: true } };
const DISCONNECTED = { type: 'none', isConnected: false, details: null };
const UNKNOWN = { type: 'unknown', isConnected: null, details: null };

beforeEach(() => {
  globalThis.fetch = jest.fn(async () => new Response(null, { status: 204 }));
});

test("NetInfo's reachability probe never runs", async () => {
  await createMonitor(WIFI);

  emitConnectionState(CELLULAR);
  await jest.advanceTimersByTimeAsync(300_000);

  expect(fetch).not.toHaveBeenCalled();
});

test('before the first state the connection counts as online and metered', () => {
  const monitor = createDeviceNetworkMonitor();

  expect([monitor.isOffline(), monitor.isMetered()]).toEqual([false, true]);
});

test.each([
  ['Wi-Fi', WIFI, { isOffline: false, isMetered: false }],
  ['a cellular network', CELLULAR, { isOffline: false, isMetered: true }],
  ['Wi-Fi that the system could not validate', { ...WIFI, isInternetReachable: false }, { isOffline: false }],
  ['an unknown state', UNKNOWN, { isOffline: false, isMetered: true }],
  ['no connection', DISCONNECTED, { isOffline: true }],
])('the monitor reports %s', async (_description, state, expected) => {
  const monitor = await createMonitor(state);

  expect({ isOffline: monitor.isOffline(), isMetered: monitor.isMetered() }).toMatchObject(expected);
});

test('a listener sees each change until it unsubscribes', async () => {
  const monitor = await createMonitor(WIFI);
  const offlineStates: boolean[] = [];
  const unsubscribe = monitor.subscribe(() => offlineStates.push(monitor.isOffline()));

  emitConnectionState(DISCONNECTED);
  unsubscribe();
  emitConnectionState(WIFI);

  expect(offlineStates).toEqual([true]);
});
