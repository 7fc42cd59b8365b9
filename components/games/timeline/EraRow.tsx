import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  hasVerdict,
  useStatusStyles,
  type ItemStatus,
} from '@/components/games/shared/item-status';
import { VerdictMark } from '@/components/games/shared/VerdictMark';
import { Disc } from '@/components/ui/Disc';
import { EraIllustration } from '@/components/ui/EraIllustration';
import { Shake } from '@/components/ui/motion/Shake';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import { ERA_IDS, type EraId } from '@/lib/corpus/types';
import type { Frame } from '@/lib/geometry';

import { EraCaption } from './EraCaption';
import { ERA_GAP_DP } from './timeline-layout';

interface EraRowProps {
  eraId: EraId;
  frame: Frame;
  /** `selected` while the dragged card is over the row. */
  status: ItemStatus;
  isDisabled: boolean;
  onPress: () => void;
}

const MARK_SIZE_DP = 22;
const THUMBNAIL_ASPECT_RATIO = 1.25;

/** One era of the list: its segment of the time axis, and the drop target beside it. */
export function EraRow({ eraId, frame, status, isDisabled, onPress }: EraRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const statusStyles = useStatusStyles();
  const { foreground, container } = usePalette().eras[eraId];
  const { title, startYear, endYear } = useCorpus().getEra(eraId);
  const label = t('timeline.era', { title: title[language], startYear, endYear });
  const segmentStyle = {
    top: eraId === ERA_IDS.at(0) ? frame.height / 2 : -ERA_GAP_DP / 2,
    bottom: eraId === ERA_IDS.at(-1) ? frame.height / 2 : -ERA_GAP_DP / 2,
    backgroundColor: foreground,
  };
  return (
    <View style={[styles.row, frame]}>
      <View style={styles.axis}>
        <View style={[styles.segment, segmentStyle]} />
        {hasVerdict(status) ? (
          <VerdictMark isCorrect={status === 'correct'} size={MARK_SIZE_DP} />
        ) : (
          <Disc size={status === 'selected' ? MARK_SIZE_DP : 14} color={foreground} />
        )}
      </View>
      <Shake errorCount={Number(status === 'wrong')} style={styles.fill}>
        <Touchable
          testID="timeline-era"
          aria-label={hasVerdict(status) ? t(`games.options.${status}`, { text: label }) : label}
          disabled={isDisabled}
          onPress={onPress}
          style={[
            styles.target,
            statusStyles[status],
            status !== 'idle' && styles.emphasized,
            status === 'selected' && { borderColor: foreground, backgroundColor: container },
          ]}
        >
          <EraIllustration eraId={eraId} style={{ width: frame.height * THUMBNAIL_ASPECT_RATIO }} />
          <View style={styles.texts}>
            <EraCaption eraId={eraId} />
          </View>
        </Touchable>
      </Shake>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', flexDirection: 'row', gap: SPACING.xs },
  axis: { width: MARK_SIZE_DP, alignItems: 'center', justifyContent: 'center' },
  segment: { position: 'absolute', width: 4 },
  fill: { flex: 1 },
  target: {
    flex: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  emphasized: { borderWidth: 2, margin: -1 },
  texts: { flex: 1, justifyContent: 'center', paddingLeft: SPACING.md },
});
