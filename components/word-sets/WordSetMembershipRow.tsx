import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/dimensions';
import { useProgress } from '@/hooks/useProgress';

import { MembershipSheet } from './MembershipSheet';

interface WordSetMembershipRowProps {
  wordId: string;
}

/** A card row that counts the sets containing `wordId` and opens the sheet that edits them. */
export function WordSetMembershipRow({ wordId }: WordSetMembershipRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const wordSetCount = useProgress(
    ({ wordSets }) => wordSets.filter(({ wordIds }) => wordIds.includes(wordId)).length,
  );
  return (
    <Card style={styles.card}>
      <ListRow
        title={t('sets.membership.add')}
        subtitle={
          wordSetCount > 0
            ? t('sets.membership.count', { count: wordSetCount })
            : t('sets.membership.hint')
        }
        leading={<IconDisc icon={ListPlus} tone="reward" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <MembershipSheet wordId={wordId} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.sm } });
