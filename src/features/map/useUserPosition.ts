import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useShowToast } from '../../hooks/useShowToast';
import { useServices } from '../../services/ServicesContext';
import { type LocationResult, locateUser, type UserPosition } from './locateUser';

const REFRESH_INTERVAL_MILLISECONDS = 30_000;

export type UserPositionState = {
  position: UserPosition | undefined;
  isLocating: boolean;
  /** Asks for the permission if needed, and explains a failure in a toast. */
  requestPosition: () => Promise<void>;
};

/** Follows the user's position while the screen is focused, if the permission is already granted. */
export function useUserPosition(): UserPositionState {
  const { location } = useServices();
  const showToast = useShowToast();
  const [position, setPosition] = useState<UserPosition>();
  const [isLocating, setIsLocating] = useState(false);
  const latestRequestId = useRef(0);

  const updatePosition = useCallback(
    async (canShowDialog: boolean): Promise<LocationResult> => {
      const requestId = (latestRequestId.current += 1);
      const result = await locateUser(location, canShowDialog);
      // An earlier request that times out must not clear the position that a later one found.
      if (result.status === 'found') setPosition(result.position);
      else if (requestId === latestRequestId.current) setPosition(undefined);
      return result;
    },
    [location],
  );

  useFocusEffect(
    useCallback(() => {
      void updatePosition(false);
      const intervalId = setInterval(() => void updatePosition(false), REFRESH_INTERVAL_MILLISECONDS);
      return () => clearInterval(intervalId);
    }, [updatePosition]),
  );

  function openSettings(): void {
    location.openSettings().catch(() => showToast({ messageKey: 'common.linkFailed', isError: true }));
  }

  async function requestPosition(): Promise<void> {
    setIsLocating(true);
    const { status } = await updatePosition(true);
    setIsLocating(false);
    if (status === 'found') return;
    showToast({
      messageKey: `map.location.${status}`,
      groupKey: 'location',
      action: status === 'denied' ? { labelKey: 'map.location.openSettings', onPress: openSettings } : undefined,
    });
  }

  return { position, isLocating, requestPosition };
}
