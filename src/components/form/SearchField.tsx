import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMITS } from '../../../domain/limits';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Input } from './TextField';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
}

export function SearchField({ value, onChange, onSubmit }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={t('assets.search')}
      placeholder={t('assets.searchPlaceholder')}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      maxLength={LIMITS.nameLength}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View className="pl-3.5">
          <Icon name="search" size={14} />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="times-circle"
            tone="muted"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
