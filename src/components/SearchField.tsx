import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import type { TextDraft } from './useTextDraft';

interface SearchFieldProps {
  label: string;
  draft: TextDraft;
}

export function SearchField({ label, draft }: SearchFieldProps) {
  const { t } = useTranslation();
  const value = useStore(draft);
  return (
    <View style={styles.field}>
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={(text) => draft.setState(text)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.3}
        style={[styles.input, value !== '' && styles.clearableInput]}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} size={18} />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton icon={X} label={t('common.clearSearch')} onPress={() => draft.setState('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: sizes.touchTarget, borderRadius: radii.pill },
  clearableInput: { paddingRight: spacing.xxl },
  searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: spacing.xs },
});
