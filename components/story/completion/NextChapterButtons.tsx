import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { replaceChapter } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/dimensions';
import { useReturnToEraMap } from '@/hooks/useReturnToEraMap';

interface NextChapterButtonsProps {
  nextChapterId: string;
}

/** Unlike in `ButtonRow`, the widths follow the labels, which keeps the longer one on one line. */
export function NextChapterButtons({ nextChapterId }: NextChapterButtonsProps): ReactElement {
  const { t } = useTranslation();
  const returnToEraMap = useReturnToEraMap();
  return (
    <View style={styles.row}>
      <Button
        label={t('story.toMap')}
        variant="secondary"
        onPress={returnToEraMap}
        style={styles.button}
      />
      <Button
        label={t('story.nextChapter')}
        onPress={() => replaceChapter(nextChapterId)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
});
