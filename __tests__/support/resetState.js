// Records every zustand store, as zustand's testing guide describes, to reset it between tests.
const mockStores = [];

jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  function createRecordedStore(initializer) {
    const store = zustand.create(initializer);
    mockStores.push(store);
    return store;
  }
  return {
    ...zustand,
    create: initializer => (initializer ? createRecordedStore(initializer) : createRecordedStore),
  };
});

beforeEach(() => {
  mockStores.forEach(store => store.setState(store.getInitialState(), true));
  require('@react-native-async-storage/async-storage').clearAllMockStorages();
});
