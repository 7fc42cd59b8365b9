import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { DeleteDialog } from '@/components/ui/overlay/DeleteDialog';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SPACING } from '@/constants/dimensions';
import { useCommitChange } from '@/hooks/useProgress';
import { deleteWordSet, renameWordSet } from '@/lib/word-sets/word-set-rules';

import { NameDialog } from './NameDialog';
import type { WordSetProps } from './WordSetGate';

/** A set's name with its rename and delete actions. */
export function WordSetHeader({ wordSet }: WordSetProps): ReactElement {
  const { t } = useTranslation();
  const commitChange = useCommitChange();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  async function saveName(name: string): Promise<void> {
    if (await commitChange((progress) => renameWordSet(progress, wordSet.id, name))) {
      closeDialog();
    }
  }

  async function confirmDeletion(): Promise<void> {
    closeDialog();
    if (await commitChange(() => deleteWordSet(wordSet.id))) {
      router.back();
    }
  }

  return (
    <ScreenTitle title={wordSet.name} hasBackButton>
      <View style={styles.actions}>
        <IconButton
          icon={Pencil}
          label={t('sets.rename')}
          color="textMuted"
          onPress={() => setOpenDialog('rename')}
        />
        <IconButton
          icon={Trash}
          label={t('sets.delete.action')}
          color="textMuted"
          onPress={() => setOpenDialog('delete')}
        />
      </View>
      {openDialog === 'rename' && (
        <NameDialog
          title={t('sets.name.renameTitle')}
          submitLabel={t('common.save')}
          wordSet={wordSet}
          onSubmit={saveName}
          onCancel={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <DeleteDialog
          title={t('sets.delete.title')}
          message={t('sets.delete.message', { name: wordSet.name })}
          onConfirm={() => void confirmDeletion()}
          onCancel={closeDialog}
        />
      )}
    </ScreenTitle>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginRight: -SPACING.sm } });
