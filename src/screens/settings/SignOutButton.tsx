import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useWorkspace } from '../../hooks/useWorkspace';
import { signOut } from '../../services/workspace/current';
import { confirm, showError } from '../../store/prompts';

export function SignOutButton() {
  const { t } = useTranslation();
  const workspace = useWorkspace();

  async function confirmSignOut() {
    const count = await workspace.countUnsent();
    const discardWarning = {
      title: t('settings.unsent.title', { count }),
      message: t('settings.unsent.message'),
      action: t('settings.unsent.action'),
      cancel: t('settings.unsent.cancel'),
      danger: true,
    };
    confirm(count > 0 ? discardWarning : t('settings.confirmSignOut', { returnObjects: true }), () =>
      signOut(workspace).catch(showError),
    );
  }

  return (
    <Button
      variant="danger"
      icon="sign-out-alt"
      label={t('settings.signOut')}
      onPress={() => confirmSignOut().catch(showError)}
      className="mt-3"
    />
  );
}
