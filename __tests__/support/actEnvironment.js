// React warns of updates outside act() only during a test. Between its end and the unmount,
// FlashList, React Navigation and TanStack Query still update on their own timers.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = true;
});

afterEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
