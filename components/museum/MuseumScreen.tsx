import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { openWord } from '@/components/navigation/routes';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useMuseumState } from '@/hooks/museum/useMuseumState';
import { useProgress } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { EraId, Word } from '@/lib/corpus/types';
import type { MuseumEntry } from '@/lib/museum/entries';

import { HiddenWordSheet } from './HiddenWordSheet';
import { MuseumGuide } from './MuseumGuide';
import { MuseumHeader } from './MuseumHeader';
import { MuseumList } from './MuseumList';

type MuseumSheet = { type: 'guide' } | { type: 'hiddenWord'; word: Word };

/** The guide is a sidebar on a tablet in landscape, and a sheet elsewhere. */
function MuseumView(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const museum = useMuseumState();
  const { isTablet, isLandscape } = useWindowClass();
  const [sheet, setSheet] = useState<MuseumSheet | null>(null);
  const hasSidebar = isTablet && isLandscape;

  const closeSheet = (): void => setSheet(null);

  const openEntry = useCallback(({ word, status }: MuseumEntry) => {
    Keyboard.dismiss();
    if (status === 'hidden') {
      setSheet({ type: 'hiddenWord', word });
    } else {
      openWord(word.id);
    }
  }, []);

  function openGuide(): void {
    Keyboard.dismiss();
    setSheet({ type: 'guide' });
  }

  function selectHall(eraId: EraId): void {
    closeSheet();
    museum.showHall(eraId);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen
        header={<MuseumHeader museum={museum} onOpenGuide={hasSidebar ? undefined : openGuide} />}
        isScrollable={false}
        contentStyle={styles.content}
      >
        <MuseumList museum={museum} onPressEntry={openEntry} />
        {hasSidebar && (
          <View style={styles.sidebar}>
            <ScrollView>
              <Card style={styles.guide}>
                <MuseumGuide onSelectHall={selectHall} />
              </Card>
            </ScrollView>
          </View>
        )}
      </Screen>
      {sheet?.type === 'guide' && (
        <Sheet title={t('museum.guide')} onClose={closeSheet}>
          <MuseumGuide onSelectHall={selectHall} />
        </Sheet>
      )}
      {sheet?.type === 'hiddenWord' && <HiddenWordSheet word={sheet.word} onClose={closeSheet} />}
    </KeyboardAvoidingView>
  );
}

/** The word collection. A progress reset renews `createdAt`, which clears the query and filter. */
export function MuseumScreen(): ReactElement {
  const createdAt = useProgress((progress) => progress.profile.createdAt);
  return <MuseumView key={createdAt} />;
}

const useStyles = createStyleHook((palette) => ({
  container: { flex: 1, backgroundColor: palette.background },
  content: { flexDirection: 'row', gap: SPACING.xxl, paddingBottom: 0 },
  sidebar: { width: 310 },
  guide: { marginBottom: SPACING.xxl, paddingVertical: SPACING.md },
}));
