import { useTranslation } from 'react-i18next';

import type { User } from '../../../domain/account';
import { isSupervisor } from '../../../domain/permissions';
import { Badge } from '../Badge';

export function RoleBadge({ user }: { user: Pick<User, 'role' | 'active'> }) {
  const { t } = useTranslation();
  if (!user.active) return <Badge icon="user-slash" tint="red" label={t('people.deactivated')} />;
  const label = t(`people.roles.${user.role}`);
  return isSupervisor(user) ? (
    <Badge icon="user-shield" tint="amber" label={label} />
  ) : (
    <Badge icon="user" tint="blue" label={label} />
  );
}
