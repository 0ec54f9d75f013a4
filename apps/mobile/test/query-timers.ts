import { timeoutManager } from '@tanstack/react-query';

// TanStack Query keeps an unused result for five minutes, and that timer would keep Jest running.
// Any other timer that the app leaves behind still does.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});
