import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';

import { confirm } from '../store/prompts';

/** Asks before a form with unsaved input is left. Call the result once it is saved, to leave without asking. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (saved.current) return navigation.dispatch(action);
    confirm({ ...t('common.leave', { returnObjects: true }), danger: true }, () => {
      onDiscard?.();
      navigation.dispatch(action);
    });
  });
  return () => void (saved.current = true);
}
