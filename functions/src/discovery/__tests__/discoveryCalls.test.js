import { createApiCaller } from '../../../../dev/testing/createApiCaller.js';
import { createTasting } from '../../../../dev/testing/createTasting.js';
import { createTestUser } from '../../../../dev/testing/createTestUser.js';
import { grantPremium } from '../../../../dev/testing/grantPremium.js';
import { startEmptyApiServer } from '../../../../dev/testing/startEmptyApiServer.js';
import { storeTestBar } from '../../../../dev/testing/storeTestBar.js';
import { createOrigin } from '../../catalog/catalogIds.js';
import { getRecordCollection } from '../../journal/journalRepository.js';
import { MAX_MODEL_TASTING_COUNT } from '../getRecommendations.js';
import { RECOMMENDATION_COUNT } from '../recommendBars.js';

const CITRUS = { flavorNotes: ['citrus'], scoreOverride: 70 };
const SMOKE = { flavorNotes: ['smoke'], scoreOverride: 90 };
const MILK = { type: 'milk', ingredients: ['Sucre', 'Cacao', 'Noisettes'] };

const BAR_FACTS = {
  citrusOne: CITRUS,
  citrusTwo: CITRUS,
  citrusThree: CITRUS,
  smokeOne: SMOKE,
  smokeTwo: SMOKE,
  peru: { origins: [createOrigin('Peru')], scoreOverride: 60 },
  peruPiura: { origins: [createOrigin('Peru', 'Piura')], scoreOverride: 60 },
  prolificOne: { makerName: 'Prolific', scoreOverride: 80 },
  prolificTwo: { makerName: 'Prolific', scoreOverride: 80 },
  prolificThree: { makerName: 'Prolific', scoreOverride: 80 },
  hazelnut: { ...MILK, name: 'Whole Hazelnut' },
  noisette: { ...MILK, name: 'Lait aux noisettes' },
  batchOne: { name: 'Estate, batch 1', makerName: 'Batcher', flavorNotes: ['mint'] },
  batchTwo: { name: 'Estate, batch 2', makerName: 'Batcher', flavorNotes: ['mint'] },
  pending: { ...CITRUS, status: 'pending', authorId: 'another-user' },
};

let server;
const bars = {};

beforeAll(async () => {
  server = await startEmptyApiServer();
  for (const [key, facts] of Object.entries(BAR_FACTS)) {
    bars[key] = await storeTestBar(server.services.firestore, {
      name: key,
      makerName: key,
      ...facts,
    });
  }
});

afterAll(() => server.stop());

async function createPremiumGuest() {
  const guest = createApiCaller({ apiUrl: server.apiUrl });
  await grantPremium(guest);
  return guest;
}

async function createPremiumUser(ratingsByBarKey = {}) {
  const user = await createTestUser({ apiUrl: server.apiUrl });
  await grantPremium(user);
  for (const [key, rating] of Object.entries(ratingsByBarKey)) {
    await user.call('saveTasting', { tasting: createTasting({ barId: bars[key].id, rating }) });
  }
  return user;
}

/** Stores as many new tastings as the taste model reads. */
async function fillTasteModel({ userId }) {
  const { firestore } = server.services;
  const batch = firestore.batch();
  for (let index = 0; index < MAX_MODEL_TASTING_COUNT; index += 1) {
    const tasting = createTasting({ barId: bars.peru.id });
    batch.set(getRecordCollection(firestore, userId, 'tastings').doc(tasting.id), tasting);
  }
  await batch.commit();
}

async function listRecommendedNames(caller) {
  const { recommendations } = await caller.call('getRecommendations');
  return recommendations.map(({ bar }) => bar.name);
}

describe.each(['getRecommendations', 'getSimilarBars'])('%s without Premium', (callName) => {
  it('returns only an error', async () => {
    const guest = createApiCaller({ apiUrl: server.apiUrl });

    expect(await guest.send(callName, { barId: bars.citrusOne.id })).toEqual({
      status: 403,
      body: { error: { code: 'premium_required', message: expect.any(String) } },
    });
  });
});

describe('getRecommendations', () => {
  it.each([
    ['a guest', createPremiumGuest],
    ['a user without ratings', createPremiumUser],
  ])('starts %s on the best scored bars', async (description, createCaller) => {
    const caller = await createCaller();

    const { recommendations, ratedBarCount } = await caller.call('getRecommendations');

    expect(ratedBarCount).toBe(0);
    expect(recommendations[0].reason).toBe('Scored 90, with smoky notes');
  });

  it('does not repeat the Top scored shelf of a full catalog in the starter list', async () => {
    const guest = createApiCaller();
    await grantPremium(guest);

    const { topScored } = await guest.call('getHomeShelves');
    const { recommendations } = await guest.call('getRecommendations');

    const barIds = new Set(
      [...topScored.slice(0, 3), ...recommendations.map(({ bar }) => bar)].map(({ id }) => id),
    );
    expect(barIds.size).toBe(3 + RECOMMENDATION_COUNT);
  });

  it('ranks a loved flavor above a higher score and says why', async () => {
    const user = await createPremiumUser({ citrusOne: 5, citrusTwo: 4.5, smokeOne: 2 });

    const { recommendations } = await user.call('getRecommendations');

    expect(recommendations[0]).toMatchObject({
      bar: { name: 'citrusThree' },
      reason: 'Citrus, like 2 bars you loved',
    });
  });

  it('learns from the flavors that the user tagged', async () => {
    const user = await createPremiumUser();
    const tasting = createTasting({ barId: bars.peru.id, rating: 5, flavorTags: ['citrus'] });
    await user.call('saveTasting', { tasting });

    const { recommendations } = await user.call('getRecommendations');

    expect(recommendations[0].reason).toBe('Citrus, like a bar you loved');
  });

  it('leaves out tasted and pending bars', async () => {
    const names = await listRecommendedNames(await createPremiumUser({ citrusOne: 5 }));

    expect(names).toContain('citrusTwo');
    expect(names).not.toContain('citrusOne');
    expect(names).not.toContain('pending');
  });

  it('recommends a bar again after its tasting is deleted', async () => {
    const user = await createPremiumUser();
    const tasting = createTasting({ barId: bars.smokeOne.id, updatedAt: '2026-01-01T00:00:00Z' });
    await user.call('saveTasting', { tasting });
    await user.call('deleteTasting', { tastingId: tasting.id, updatedAt: '2026-01-02T00:00:00Z' });

    expect(await listRecommendedNames(user)).toContain('smokeOne');
  });

  it('lists at most two bars of a maker', async () => {
    const names = await listRecommendedNames(await createPremiumUser({ peru: 3 }));

    expect(names.filter((name) => name.startsWith('prolific'))).toHaveLength(2);
  });

  it('leaves out a bar tasted before the tastings that the model reads', async () => {
    const user = await createPremiumUser({ smokeOne: 5 });
    await fillTasteModel(user);

    const names = await listRecommendedNames(user);

    expect(names).toContain('smokeTwo');
    expect(names).not.toContain('smokeOne');
  });

  it('leaves out a bar that was added to a long journal since the last call', async () => {
    const user = await createPremiumUser({ smokeOne: 5 });
    await fillTasteModel(user);
    await user.call('getRecommendations');
    await user.call('saveTasting', { tasting: createTasting({ barId: bars.smokeTwo.id }) });

    expect(await listRecommendedNames(user)).not.toContain('smokeTwo');
  });
});

describe('getSimilarBars', () => {
  it.each([
    ['smokeOne', [['smokeTwo', 'Also smoky']]],
    ['peru', [['peruPiura', 'Also from Peru']]],
    ['hazelnut', [['Lait aux noisettes', 'Also hazelnuts']]],
    ['batchOne', []],
    ['prolificOne', []],
  ])('finds for %s the bars and reasons %j', async (key, expectedResults) => {
    const guest = await createPremiumGuest();

    const { similarBars } = await guest.call('getSimilarBars', { barId: bars[key].id });

    expect(similarBars.map(({ bar, reason }) => [bar.name, reason])).toEqual(expectedResults);
  });

  it("does not reveal another user's pending bar", async () => {
    const guest = await createPremiumGuest();

    expect((await guest.send('getSimilarBars', { barId: bars.pending.id })).status).toBe(404);
  });
});
