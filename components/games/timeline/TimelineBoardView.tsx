import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { BoardProps } from '@/components/games/board-props';
import { BoardTitle } from '@/components/games/shared/BoardTitle';
import { DragArea } from '@/components/games/shared/DragArea';
import { getChoiceStatus, type ItemStatus } from '@/components/games/shared/item-status';
import { useBoardDrag } from '@/hooks/games/useBoardDrag';
import { useWindowClass } from '@/hooks/useWindowClass';
import { ERA_IDS, type EraId } from '@/lib/corpus/types';
import type { TimelineAction, TimelineBoard } from '@/lib/games/timeline';
import { findFrameIndex, getFrameCenter, type Point, type Size } from '@/lib/geometry';

import { CardSlot } from './CardSlot';
import { EraRow } from './EraRow';
import { createTimelineLayout, ERA_GAP_DP } from './timeline-layout';
import { TimelineCard } from './TimelineCard';

type TimelineProps = BoardProps<TimelineBoard, TimelineAction>;

function getEraStatus(board: TimelineBoard, eraId: EraId, isUnderCard: boolean): ItemStatus {
  return isUnderCard && board.selectedEraId === undefined
    ? 'selected'
    : getChoiceStatus(eraId, board.word.eraId, board.selectedEraId);
}

function TimelineContent({
  board,
  dispatchAction,
  size,
}: TimelineProps & { size: Size }): ReactElement {
  const { t } = useTranslation();
  const { titleFrame, slotFrame, getEraFrame } = createTimelineLayout(size, useWindowClass());
  const { word, selectedEraId } = board;
  const isAnswered = selectedEraId !== undefined;
  const eraFrames = ERA_IDS.map(getEraFrame);

  function findSource(point: Point): number | null {
    'worklet';
    return isAnswered ? null : findFrameIndex([slotFrame], point, 0);
  }

  function findTarget(point: Point): number | null {
    'worklet';
    return findFrameIndex(eraFrames, point, ERA_GAP_DP / 2);
  }

  const { gesture, drag, motion } = useBoardDrag({
    findSource,
    findTarget,
    onDrop: (_cardIndex, eraIndex) => dispatchAction({ selectedEraId: ERA_IDS[eraIndex] as EraId }),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        <View style={[styles.title, titleFrame]}>
          <BoardTitle text={t('timeline.title')} />
        </View>
        <CardSlot frame={slotFrame} revealedEraId={isAnswered ? word.eraId : undefined} />
        <TimelineCard
          word={word}
          slotFrame={slotFrame}
          motion={motion}
          destination={selectedEraId ? getFrameCenter(getEraFrame(selectedEraId)) : null}
        />
        {ERA_IDS.map((eraId, eraIndex) => (
          <EraRow
            key={eraId}
            eraId={eraId}
            frame={getEraFrame(eraId)}
            status={getEraStatus(board, eraId, drag?.targetIndex === eraIndex)}
            isDisabled={isAnswered}
            onPress={() => void dispatchAction({ selectedEraId: eraId })}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

export function TimelineBoardView(props: TimelineProps): ReactElement {
  return <DragArea>{(size) => <TimelineContent size={size} {...props} />}</DragArea>;
}

const styles = StyleSheet.create({ title: { position: 'absolute' } });
