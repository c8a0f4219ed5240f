import { AppError } from '../../domain/errors';
import { createBillingService } from './createBillingService';

const PURCHASE = { id: '1', purchaseToken: 'signed-1' };
const ACTIVE = { status: 'active', plan: 'm3' };
const createError = (code) => new AppError(code, 'scripted failure');
const createProduct = (productId, price) => ({
  productId,
  price,
  displayPrice: `$${price}`,
  currencyCode: 'USD',
});

function createTestBilling() {
  const server = {
    getAccountToken: async () => 'account-token',
    verifyPurchase: jest.fn(async () => ACTIVE),
  };
  const storeModule = {
    store: 'appStore',
    getProducts: jest.fn(async () => [createProduct('premium1m', 7.99), createProduct('premium12m', 49.99)]),
    purchaseProduct: jest.fn(async () => ({ status: 'purchased', purchase: PURCHASE })),
    getPurchases: jest.fn(async () => [PURCHASE]),
    reloadPurchases: jest.fn(async () => true),
    finishPurchase: jest.fn(async () => {}),
    addListener: () => ({ remove: () => {} }),
  };
  return { server, storeModule, billing: createBillingService(server, storeModule) };
}

let server, storeModule, billing;
beforeEach(() => {
  ({ server, storeModule, billing } = createTestBilling());
});

describe('getOffers', () => {
  it('lists the plans that the store sells, longest first', async () => {
    expect(await billing.getOffers()).toMatchObject([
      { plan: 'm12', displayPrice: '$49.99' },
      { plan: 'm1', displayPrice: '$7.99' },
    ]);
  });

  it('reports a store without products as unavailable', async () => {
    storeModule.getProducts.mockResolvedValue([]);

    await expect(billing.getOffers()).rejects.toMatchObject({ code: 'storeUnavailable' });
  });
});

describe('purchase', () => {
  it('attaches the account token', async () => {
    await billing.purchase('m3');

    expect(storeModule.purchaseProduct).toHaveBeenCalledWith('premium3m', 'account-token');
  });

  it('returns the entitlement that the server wrote', async () => {
    expect(await billing.purchase('m3')).toEqual({ outcome: 'active', entitlement: ACTIVE });
  });

  it('finishes a purchase that the server recorded', async () => {
    await billing.purchase('m3');

    expect(storeModule.finishPurchase).toHaveBeenCalledWith('1');
  });

  it('leaves a paid purchase unfinished while the server is unreachable', async () => {
    server.verifyPurchase.mockRejectedValue(createError('offline'));

    expect(await billing.purchase('m3')).toEqual({ outcome: 'unconfirmed' });
    expect(storeModule.finishPurchase).not.toHaveBeenCalled();
  });

  it('asks for a sync after an unconfirmed purchase', async () => {
    const listener = jest.fn();
    billing.subscribeToPurchaseChanges(listener);
    server.verifyPurchase.mockRejectedValue(createError('storeUnavailable'));

    await billing.purchase('m3');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it.each(['pending', 'cancelled'])('sends the server nothing when the purchase is %s', async (status) => {
    storeModule.purchaseProduct.mockResolvedValue({ status });

    expect(await billing.purchase('m3')).toEqual({ outcome: status });
    expect(server.verifyPurchase).not.toHaveBeenCalled();
  });

  it('reports a native error as a failed purchase', async () => {
    storeModule.purchaseProduct.mockRejectedValue(new Error('responseCode 6'));

    await expect(billing.purchase('m3')).rejects.toMatchObject({ code: 'purchaseFailed' });
  });

  it('fails when the store answers with an expired transaction', async () => {
    server.verifyPurchase.mockResolvedValue({ status: 'expired' });

    await expect(billing.purchase('m3')).rejects.toMatchObject({ code: 'purchaseFailed' });
  });

  it('passes on the server’s refusal', async () => {
    server.verifyPurchase.mockRejectedValue(createError('purchaseInvalid'));

    await expect(billing.purchase('m3')).rejects.toMatchObject({ code: 'purchaseInvalid' });
  });

  it('restores a subscription that the Google account already owns', async () => {
    Object.assign(storeModule, { store: 'playStore', reloadPurchases: undefined, finishPurchase: undefined });
    storeModule.purchaseProduct.mockResolvedValue({ status: 'alreadyOwned' });

    expect(await billing.purchase('m3')).toMatchObject({ outcome: 'active' });
  });
});

describe('restore', () => {
  it('finds nothing when the only purchase has expired', async () => {
    server.verifyPurchase.mockResolvedValue({ status: 'expired' });

    expect(await billing.restore()).toEqual({ outcome: 'nothingToRestore' });
  });

  it('stops when the user cancels the store’s sign-in', async () => {
    storeModule.reloadPurchases.mockResolvedValue(false);

    expect(await billing.restore()).toEqual({ outcome: 'cancelled' });
  });

  it('reports a subscription of another account', async () => {
    server.verifyPurchase.mockRejectedValue(createError('purchaseOwnedByOtherAccount'));

    await expect(billing.restore()).rejects.toMatchObject({ code: 'purchaseOwnedByOtherAccount' });
  });

  it('succeeds when one of several purchases is valid', async () => {
    storeModule.getPurchases.mockResolvedValue([{ id: '0', purchaseToken: 'signed-0' }, PURCHASE]);
    server.verifyPurchase.mockRejectedValueOnce(createError('purchaseInvalid'));

    expect(await billing.restore()).toMatchObject({ outcome: 'active' });
  });
});

describe('syncPurchases', () => {
  it('never prompts for the store’s sign-in', async () => {
    await billing.syncPurchases('owner');

    expect(storeModule.reloadPurchases).not.toHaveBeenCalled();
  });

  it('sends a purchase once per account', async () => {
    for (const userId of ['owner', 'owner', 'member']) await billing.syncPurchases(userId);

    expect(server.verifyPurchase).toHaveBeenCalledTimes(2);
  });

  it('sends a purchase again after a failed request', async () => {
    server.verifyPurchase.mockRejectedValueOnce(createError('offline'));
    await expect(billing.syncPurchases('owner')).rejects.toMatchObject({ code: 'offline' });

    await billing.syncPurchases('owner');

    expect(storeModule.finishPurchase).toHaveBeenCalledWith('1');
  });

  it('does not repeat a purchase that the server refused', async () => {
    server.verifyPurchase.mockRejectedValue(createError('purchaseOwnedByOtherAccount'));

    await billing.syncPurchases('owner');
    await billing.syncPurchases('owner');

    expect(server.verifyPurchase).toHaveBeenCalledTimes(1);
  });
});
