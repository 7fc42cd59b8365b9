import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@/hooks/useAppearance';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

/** The input for searching words by headword or meaning. */
export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <TextField
      label={t('common.search')}
      isLabelHidden
      placeholder={t('common.searchPlaceholder')}
      value={query}
      onChangeText={onChangeQuery}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Search size={20} color={palette.textMuted} />}
      trailing={
        query !== '' && (
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            color="textMuted"
            onPress={() => onChangeQuery('')}
          />
        )
      }
    />
  );
}
