import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/motion/Entrance';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { Overlay } from '@/components/ui/overlay/Overlay';
import { MAX_READING_WIDTH_DP, RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWindowClass } from '@/hooks/useWindowClass';
import { useNoteDraft } from '@/hooks/word-detail/useNoteDraft';
import { getNoteLength, MAX_NOTE_LENGTH } from '@/lib/progress/word-rules';

import { NoteInput } from './NoteInput';

interface NoteEditorProps {
  wordId: string;
  onClose: () => void;
}

/** The bottom inset replaces the padding, so that the editor covers the screen's footer button. */
const SAFE_AREA_EDGES = {
  top: 'additive',
  right: 'additive',
  bottom: 'maximum',
  left: 'additive',
} as const;

/**
 * Edits a note above the keyboard. Closing stores the text, or asks first if it cannot be stored.
 * A `Sheet` is not used: its header and footer would leave no room for the field in landscape.
 */
export function NoteEditor({ wordId, onClose }: NoteEditorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompactHeight } = useWindowClass();
  const { text, isTooLong, changeText, saveDraft } = useNoteDraft(wordId);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const noteLength = getNoteLength(text);
  const lengthError = isTooLong
    ? t('word.note.tooLong', { count: noteLength - MAX_NOTE_LENGTH })
    : undefined;
  useAnnouncement(lengthError);

  const closeDialog = (): void => setIsDiscardDialogOpen(false);

  async function requestClose(): Promise<void> {
    if (await saveDraft()) {
      onClose();
    } else {
      Keyboard.dismiss();
      setIsDiscardDialogOpen(true);
    }
  }

  return (
    <>
      <Overlay onDismiss={() => void requestClose()}>
        <SafeAreaView edges={SAFE_AREA_EDGES} pointerEvents="box-none" style={styles.container}>
          <Entrance effect="slide" role="dialog" style={styles.editor}>
            <View style={styles.header}>
              <View style={styles.titles}>
                <AppText role="heading" variant="subheading" maxFontSizeMultiplier={1.2}>
                  {t('word.note.title')}
                </AppText>
                <AppText
                  variant="caption"
                  color={isTooLong ? 'error' : 'textMuted'}
                  maxFontSizeMultiplier={1.2}
                >
                  {`${noteLength} / ${MAX_NOTE_LENGTH}`}
                </AppText>
              </View>
              <Button
                label={t('word.note.done')}
                isCompact
                onPress={() => void requestClose()}
                style={styles.doneButton}
              />
            </View>
            <NoteInput initialText={text} isInvalid={isTooLong} onChangeText={changeText} />
            {(isTooLong || !isCompactHeight) && (
              <AppText
                variant="caption"
                color={isTooLong ? 'error' : 'textMuted'}
                maxFontSizeMultiplier={1.3}
                isCentered
              >
                {lengthError ?? t('word.note.autosaveHint')}
              </AppText>
            )}
          </Entrance>
        </SafeAreaView>
      </Overlay>
      {isDiscardDialogOpen && (
        <Dialog
          title={t('word.note.unsaved.title')}
          message={lengthError ?? t('word.note.unsaved.message')}
          onDismiss={closeDialog}
        >
          <Button label={t('word.note.unsaved.keepEditing')} onPress={closeDialog} />
          <Button label={t('word.note.unsaved.discard')} variant="secondary" onPress={onClose} />
        </Dialog>
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', padding: SPACING.sm },
  editor: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_READING_WIDTH_DP,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1, paddingLeft: SPACING.sm },
  doneButton: { minWidth: 96 },
}));
