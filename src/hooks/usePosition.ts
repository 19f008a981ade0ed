import { useEffect, useState } from 'react';

import type { Position } from '../../domain/fields';
import type { Permission } from '../device/permission';
import { seekPosition } from '../services/photos/position';
import { useDevice } from './useDevice';

/** Looks for the phone's position from the moment that the screen opens. */
export function usePosition() {
  const { locator } = useDevice();
  const [search, setSearch] = useState(() => seekPosition(locator));
  const [permission, setPermission] = useState<Permission>();
  /** Undefined while the search is on. */
  const [position, setPosition] = useState<Position | null>();

  useEffect(() => {
    void search.permission.then(setPermission);
    void search.inTime().then(setPosition);
    void search.found.then(setPosition);
  }, [search]);

  return { permission, position, inTime: search.inTime, seekAgain: () => setSearch(seekPosition(locator)) };
}
