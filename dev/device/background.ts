import { MINUTE } from '../../domain/limits';
import type { Background } from '../../src/device/background';

const INTERVAL = 15 * MINUTE;

export const background: Background = {
  schedule(task) {
    setInterval(() => {
      if (document.hidden) void task();
    }, INTERVAL);
  },
};
