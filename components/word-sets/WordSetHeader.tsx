import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Dialog } from '@/components/ui/overlay/Dialog';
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
        <Dialog
          title={t('sets.delete.title')}
          message={t('sets.delete.message', { name: wordSet.name })}
          onDismiss={closeDialog}
        >
          <ButtonRow
            buttons={[
              { label: t('common.cancel'), variant: 'secondary', onPress: closeDialog },
              {
                label: t('common.delete'),
                variant: 'destructive',
                onPress: () => void confirmDeletion(),
              },
            ]}
          />
        </Dialog>
      )}
    </ScreenTitle>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginRight: -SPACING.sm } });
