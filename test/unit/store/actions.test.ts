import { DEFAULT_SETTINGS } from '@/app/domain/settings';
import { InMemoryStorage } from '@/test/fakes/InMemoryStorage';

import {
  BERLIN,
  createStorage,
  launchStore,
  listLabels,
  LONDON,
  QUIZ_ANSWERS,
  SETTINGS,
  SYDNEY_DRAFT,
  TOKYO,
} from './support';

const NOW = '2027-01-13T11:50:00.000Z';

describe('addZone', () => {
  test('appends a zone with a new id and the current time', async () => {
    const { store, actions } = await launchStore();
    actions.addZone(SYDNEY_DRAFT);
    expect(store.getState().zones[3]).toEqual({
      ...SYDNEY_DRAFT,
      id: 'id-1',
      order: 3,
      createdAt: NOW,
      updatedAt: NOW,
    });
  });

  test('trims the label', async () => {
    const { store, actions } = await launchStore();
    actions.addZone({ ...SYDNEY_DRAFT, label: '  Sales ' });
    expect(store.getState().zones[3].label).toBe('Sales');
  });

  test('rejects a draft that the next launch would drop', async () => {
    const { actions } = await launchStore();
    expect(() => actions.addZone({ ...SYDNEY_DRAFT, workStart: 547 })).toThrow('workStart');
  });
});

describe('updateZone', () => {
  test('keeps id, order and createdAt', async () => {
    const { store, actions } = await launchStore();
    actions.updateZone(BERLIN.id, SYDNEY_DRAFT);
    expect(store.getState().zones[1]).toEqual({ ...BERLIN, ...SYDNEY_DRAFT, updatedAt: NOW });
  });

  test('keeps the object identity of the other zones', async () => {
    const { store, actions } = await launchStore();
    const [firstZone] = store.getState().zones;
    actions.updateZone(BERLIN.id, SYDNEY_DRAFT);
    expect(store.getState().zones[0]).toBe(firstZone);
  });
});

describe('deleteZone', () => {
  test('removes the zone and renumbers the rest', async () => {
    const { store, actions } = await launchStore();
    actions.deleteZone(BERLIN.id);
    expect(store.getState().zones).toEqual([LONDON, { ...TOKYO, order: 1 }]);
  });

  test('removes only that id from plannerExcludedIds', async () => {
    const settings = { plannerExcludedIds: ['me', BERLIN.id, TOKYO.id] };
    const { store, actions } = await launchStore(createStorage({ settings }));
    actions.deleteZone(BERLIN.id);
    expect(store.getState().settings.plannerExcludedIds).toEqual(['me', TOKYO.id]);
  });
});

describe('moveZone', () => {
  test.each([
    { id: LONDON.id, targetIndex: 1, expected: ['Berlin', 'London', 'Tokyo'] },
    { id: TOKYO.id, targetIndex: 1, expected: ['London', 'Tokyo', 'Berlin'] },
    { id: LONDON.id, targetIndex: 99, expected: ['Berlin', 'Tokyo', 'London'] },
    { id: TOKYO.id, targetIndex: -1, expected: ['Tokyo', 'London', 'Berlin'] },
  ])('moves $id to targetIndex $targetIndex', async ({ id, targetIndex, expected }) => {
    const { store, actions } = await launchStore();
    actions.moveZone(id, targetIndex);
    expect(listLabels(store.getState())).toEqual(expected);
  });

  test('ignores an unknown id', async () => {
    const { store, actions } = await launchStore();
    actions.moveZone('unknown', 0);
    expect(store.getState().zones).toEqual([LONDON, BERLIN, TOKYO]);
  });
});

describe('updateSettings', () => {
  test('changes only the given settings', async () => {
    const { store, actions } = await launchStore();
    actions.updateSettings({ clockFormat: '12h' });
    expect(store.getState().settings).toEqual({ ...SETTINGS, clockFormat: '12h' });
  });

  test('rejects a value that the next launch would reset', async () => {
    const { actions } = await launchStore();
    expect(() => actions.updateSettings({ defaultEnd: 1440 })).toThrow('defaultEnd');
  });
});

describe('finishQuiz', () => {
  test('stores the answers and completes the onboarding and the quiz', async () => {
    const { store, actions } = await launchStore(new InMemoryStorage());
    actions.finishQuiz(QUIZ_ANSWERS, []);
    expect(store.getState().settings).toMatchObject({
      ...QUIZ_ANSWERS,
      onboardingDone: true,
      quizDone: true,
    });
  });

  test('replaces the zones with replacementDrafts', async () => {
    const { store, actions } = await launchStore();
    actions.finishQuiz(QUIZ_ANSWERS, [SYDNEY_DRAFT]);
    expect(listLabels(store.getState())).toEqual(['Sydney']);
  });

  test('keeps the zones when replacementDrafts is null', async () => {
    const { store, actions } = await launchStore();
    actions.finishQuiz(QUIZ_ANSWERS, null);
    expect(store.getState().zones).toEqual([LONDON, BERLIN, TOKYO]);
  });
});

describe('resetRegistry', () => {
  test('deletes every zone', async () => {
    const { store, actions } = await launchStore();
    actions.resetRegistry();
    expect(store.getState().zones).toEqual([]);
  });

  test('restores the default settings except onboardingDone', async () => {
    const { store, actions } = await launchStore(createStorage({ settings: QUIZ_ANSWERS }));
    actions.resetRegistry();
    expect(store.getState().settings).toEqual({ ...DEFAULT_SETTINGS, onboardingDone: true });
  });

  test('clears cursorMinute', async () => {
    const { store, actions } = await launchStore();
    actions.setCursorMinute(900);
    actions.resetRegistry();
    expect(store.getState().cursorMinute).toBeNull();
  });
});
