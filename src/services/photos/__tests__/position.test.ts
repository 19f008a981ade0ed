import { delay, noop } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { seekPosition } from '../position';

vi.useFakeTimers();

const grantPermission = async () => ({ granted: true, canAskAgain: true });

test('a location call that never returns times out at 10 s', async () => {
  const onResult = vi.fn();
  void seekPosition({ ask: grantPermission, fix: () => new Promise(noop) })
    .inTime()
    .then(onResult);

  await vi.advanceTimersByTimeAsync(9999);
  expect(onResult).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith(null);
});

test('a fix that arrives after the timeout is used for later photos', async () => {
  const search = seekPosition({
    ask: grantPermission,
    fix: () => delay(15_000).then(() => ({ lat: 1, lng: 2 })),
  });
  await vi.advanceTimersByTimeAsync(15_000);
  expect(await search.inTime()).toEqual({ lat: 1, lng: 2 });
});

test('a denied permission gives no position without waiting', async () => {
  const search = seekPosition({ ask: async () => ({ granted: false, canAskAgain: false }), fix: vi.fn() });
  expect(await search.inTime()).toBeNull();
});
