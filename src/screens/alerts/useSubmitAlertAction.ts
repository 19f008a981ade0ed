import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { AlertAction } from '../../../domain/alert';
import type { AttachedFile } from '../../db/attachments/files';
import { useActOnAlert } from '../../hooks/useAlerts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { showToast } from '../../store/prompts';

interface SubmitOptions {
  id: string;
  seenVersion: number;
  isDirty: boolean;
  successMessage: string;
  /** Replaces the form with the alert's detail screen instead of going back. */
  opensDetail?: boolean;
}

/** Queues a form's action and closes the form. One `actionId` per form makes a double tap idempotent. */
export function useSubmitAlertAction({
  id,
  seenVersion,
  isDirty,
  successMessage,
  opensDetail,
}: SubmitOptions) {
  const navigation = useNavigation();
  const [actionId] = useState(randomUUID);
  const allowLeaving = useLeaveGuard(isDirty);
  const { mutate, isPending } = useActOnAlert(() => {
    showToast(successMessage);
    allowLeaving();
    if (!navigation.isFocused()) return;
    navigation.dispatch(opensDetail ? StackActions.replace('AlertDetail', { id }) : StackActions.pop());
  });
  return {
    isPending,
    submitAction: (action: AlertAction, added: AttachedFile[] = []) =>
      mutate({ alertId: id, actionId, seenVersion, action, added }),
  };
}
