// Replaces the native modules behind the production device services. Import it before them.
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => {}),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

jest.mock('../../src/specs/NativeBilling', () => ({
  getProducts: jest.fn(async () => []),
  purchaseProduct: jest.fn(),
  syncPurchases: jest.fn(async () => {}),
  getActivePurchases: jest.fn(async () => []),
  getUnfinishedPurchases: jest.fn(async () => []),
  finishPurchase: jest.fn(async () => {}),
  onPurchaseUpdate: jest.fn(() => ({ remove: jest.fn() })),
}));

jest.mock('../../src/specs/NativeWidget', () => ({ setItems: jest.fn(async () => {}) }));
