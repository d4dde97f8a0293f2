// Jest lets a timer outlive its test file. One that a closing sheet or a toast started would then
// run without its modules and fail whichever file is next.
const pendingTimers: ReturnType<typeof setTimeout>[] = [];
const { setTimeout: startTimer, clearTimeout: clearTimer } = globalThis;

Object.assign(globalThis, {
  setTimeout(...parameters: Parameters<typeof setTimeout>) {
    const timer = startTimer(...parameters);
    pendingTimers.push(timer);
    return timer;
  },
});

afterAll(() => pendingTimers.forEach((timer) => clearTimer(timer)));
