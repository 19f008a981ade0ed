import { View } from 'react-native';

import type { Colleague } from '../../db/people';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { RoleBadge } from './RoleBadge';

export function ProfileHeader({ user }: { user: Colleague }) {
  return (
    <View className="items-center gap-2 py-2">
      <Avatar name={user.displayName} isLarge />
      <View className="self-stretch">
        <AppText variant="title" className="text-center">
          {user.displayName}
        </AppText>
        <AppText selectable variant="secondary" tone="muted" className="text-center">
          {user.contact}
        </AppText>
      </View>
      <RoleBadge user={user} />
    </View>
  );
}
