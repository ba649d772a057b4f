import { signInWithEmailAndPassword, signOut } from 'firebase/auth';

import { createFakeBilling } from '../../../dev/fakes/createFakeBilling.js';
import { createTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createTestServices } from '../../../dev/testing/createTestServices.js';
import { createTestUser } from '../../../dev/testing/createTestUser.js';
import { grantPremium } from '../../../dev/testing/grantPremium.js';
import { waitUntil } from '../../../dev/testing/waitUntil.js';
import { DAY_MS, SECOND_MS } from '../../../functions/shared/durations.js';
import { createRuntime } from '../createRuntime.js';

let runtime;

afterEach(() => {
  runtime.stop();
  jest.restoreAllMocks();
});

async function launch({ user, ...billingOptions } = {}) {
  const device = await createTestDevice({ billing: createFakeBilling(billingOptions) });
  runtime = await createRuntime(await createTestServices(device, user));
  return device;
}

const getState = () => runtime.stores.entitlement.getState();
const expectStateToBecome = (state) => waitUntil(() => expect(getState()).toMatchObject(state));
const signIn = ({ email, password }) =>
  signInWithEmailAndPassword(runtime.services.auth, email, password);

describe('the entitlement store', () => {
  it("attaches a guest's purchase to the account that signs in", async () => {
    const user = await createTestUser();
    await launch();
    await getState().purchasePlan('monthly');

    await signIn(user);

    await waitUntil(async () =>
      expect((await user.call('syncPurchases')).entitlement.isPremium).toBe(true),
    );
  });

  it("gives an account's Premium to a device whose store is unavailable", async () => {
    const user = await createTestUser();
    await grantPremium(user);

    await launch({ user, isAvailable: false });

    await expectStateToBecome({ isPremium: true });
  });

  it("drops an account's Premium at sign-out, even offline", async () => {
    const user = await createTestUser();
    await grantPremium(user);
    const device = await launch({ user });
    await expectStateToBecome({ isPremium: true });
    device.network.setOnline(false);

    await signOut(runtime.services.auth);

    await expectStateToBecome({ isPremium: false });
  });

  it('ignores a response that arrives after its account signed out', async () => {
    const user = await createTestUser();
    const device = await launch({ user });
    await expectStateToBecome({ syncStatus: 'inactive' });
    await grantPremium(user);
    const deliverResponses = device.httpFaults.holdResponses('syncPurchases');
    const requestCount = device.httpFaults.requests.length;
    const refresh = getState().refreshEntitlement();
    await waitUntil(() => expect(device.httpFaults.requests.length).toBeGreaterThan(requestCount));
    await signOut(runtime.services.auth);

    deliverResponses();

    expect(await refresh).toBe('granted');
    expect(getState().isPremium).toBe(false);
  });

  it('relocks when the subscription ends while the app is open and offline', async () => {
    const device = await launch();
    await getState().purchasePlan('monthly');
    device.billing.expireSubscriptions(new Date(Date.now() + 2 * SECOND_MS));
    await getState().refreshEntitlement();

    device.network.setOnline(false);

    await expectStateToBecome({ isPremium: false });
  });

  it('keeps a subscription on a device whose clock is a year ahead', async () => {
    const device = await launch();
    await device.billing.purchase('monthly');
    const realNow = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 365 * DAY_MS);

    await getState().refreshEntitlement();

    expect(getState().isPremium).toBe(true);
  });

  it('finishes a purchase that the server missed once the device reconnects', async () => {
    const device = await launch();
    device.httpFaults.setFault('refused');
    expect(await getState().purchasePlan('yearly')).toBe('unconfirmed');
    expect(device.billing.countUnfinishedPurchases()).toBe(1);
    device.httpFaults.setFault(null);

    device.network.setOnline(false);
    device.network.setOnline(true);

    await expectStateToBecome({ isPremium: true });
    expect(device.billing.countUnfinishedPurchases()).toBe(0);
  });

  it('does not finish a purchase that the server rejects', async () => {
    const device = await launch();
    const receipt = { store: 'appStore', productId: 'nibnote.premium.yearly', token: 'altered' };
    const purchase = { receipt, finish: jest.fn() };
    jest.spyOn(device.billing, 'purchase').mockResolvedValue({ status: 'purchased', purchase });

    expect(await getState().purchasePlan('yearly')).toBe('rejected');
    expect(purchase.finish).not.toHaveBeenCalled();
  });

  it('does not charge an offline user', async () => {
    const device = await launch();
    device.network.setOnline(false);

    expect(await getState().purchasePlan('yearly')).toBe('offline');
    expect(await device.billing.entitlements()).toEqual([]);
  });
});
