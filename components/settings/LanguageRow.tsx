import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { RadioRow } from '@/components/ui/RadioRow';
import { useSetting } from '@/hooks/useSetting';
import { LANGUAGES } from '@/lib/corpus/types';
import type { LanguagePreference } from '@/lib/progress/types';

const LANGUAGE_OPTIONS: LanguagePreference[] = ['system', ...LANGUAGES];

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const [language, saveLanguage] = useSetting('language');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(option: LanguagePreference): void {
    setIsSheetOpen(false);
    saveLanguage(option);
  }

  return (
    <>
      <ListRow
        title={t('settings.language.title')}
        subtitle={t(`settings.language.${language}`)}
        leading={<IconDisc icon={Languages} tone="secondary" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.language.title')} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup">
            {LANGUAGE_OPTIONS.map((option) => (
              <RadioRow
                key={option}
                title={t(`settings.language.${option}`)}
                accessibilityLanguage={option === 'system' ? undefined : option}
                isSelected={option === language}
                onPress={() => selectLanguage(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
