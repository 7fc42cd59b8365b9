import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { DeleteDialog } from '@/components/ui/overlay/DeleteDialog';
import { RowGroup } from '@/components/ui/RowGroup';
import { SPACING } from '@/constants/dimensions';
import { useCommitChange, useProgress } from '@/hooks/useProgress';
import { saveNote } from '@/lib/progress/word-rules';

interface NoteCardProps {
  wordId: string;
  onEdit: () => void;
}

/** The user's note with its edit and delete buttons, or the button that adds one. */
export function NoteCard({ wordId, onEdit }: NoteCardProps): ReactElement {
  const { t } = useTranslation();
  const commitChange = useCommitChange();
  const note = useProgress((progress) => progress.words[wordId]?.note);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  const closeDialog = (): void => setIsDeleteDialogOpen(false);

  function deleteNote(): void {
    closeDialog();
    void commitChange((progress, now) => saveNote(progress, wordId, '', now));
  }

  if (note === undefined) {
    return (
      <RowGroup>
        <ListRow
          title={t('word.note.add')}
          subtitle={t('word.note.addHint')}
          leading={<IconDisc icon={Pencil} tone="primary" />}
          aria-label={t('word.note.add')}
          onPress={onEdit}
        />
      </RowGroup>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyBold" style={styles.title}>
          {t('word.note.title')}
        </AppText>
        <IconButton icon={Pencil} label={t('word.note.edit')} color="primary" onPress={onEdit} />
        <IconButton
          icon={Trash}
          label={t('word.note.delete')}
          color="textMuted"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </View>
      <AppText variant="reading" selectable style={styles.note}>
        {note}
      </AppText>
      {isDeleteDialogOpen && (
        <DeleteDialog
          title={t('word.note.deletion.title')}
          message={t('word.note.deletion.message')}
          onConfirm={deleteNote}
          onCancel={closeDialog}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingRight: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  note: { paddingRight: SPACING.md },
});
