import { useNavigation } from '@react-navigation/native';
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
}

/** Queues a form's action and closes the form. One `actionId` per form makes a double tap idempotent. */
export function useSubmitAlertAction({ id, seenVersion, isDirty, successMessage }: SubmitOptions) {
  const navigation = useNavigation();
  const [actionId] = useState(randomUUID);
  const allowLeaving = useLeaveGuard(isDirty);
  const { mutate, isPending } = useActOnAlert(() => {
    showToast(successMessage);
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });
  return {
    isPending,
    submitAction: (action: AlertAction, added: AttachedFile[] = []) =>
      mutate({ alertId: id, actionId, seenVersion, action, added }),
  };
}
