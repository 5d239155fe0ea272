it('generates the device token with crypto.getRandomValues', () => {
  jest.spyOn(crypto, 'getRandomValues').mockReturnValue(new Uint8Array(16).fill(0xaa));

  const { usePushStore } = require('../../src/store/pushStore');

  expect(usePushStore.getState().deviceToken).toBe('aaaaaaaa-aaaa-4aaa-aaaa-aaaaaaaaaaaa');
});
