import { SPACING } from '@/constants/dimensions';
import type { WindowClass } from '@/hooks/useWindowClass';
import { ERA_IDS, type EraId } from '@/lib/corpus/types';
import { getRowFrame, type Frame, type Size } from '@/lib/geometry';

export interface TimelineLayout {
  titleFrame: Frame;
  /** The resting position of the word card. */
  slotFrame: Frame;
  getEraFrame: (eraId: EraId) => Frame;
}

export const ERA_GAP_DP = SPACING.sm;
const PORTRAIT_SLOT_HEIGHT_FRACTION = 0.23;
const LANDSCAPE_SLOT_ASPECT_RATIO = 1.8;

/** Puts the eras below the word card, or, in landscape, in the half that feedback leaves free. */
export function createTimelineLayout(
  { width, height }: Size,
  { isLandscape, isTablet, isCompactHeight, pageMargin }: WindowClass,
): TimelineLayout {
  const phoneTitleHeight = isCompactHeight ? 32 : 40;
  const titleHeight = isTablet ? 56 : phoneTitleHeight;
  const columnWidth = isLandscape ? (width - SPACING.xl) / 2 : width;
  const slotHeight = isLandscape
    ? Math.min(height - titleHeight, columnWidth / LANDSCAPE_SLOT_ASPECT_RATIO)
    : Math.round(height * PORTRAIT_SLOT_HEIGHT_FRACTION);
  const eraListTop = isLandscape ? 0 : titleHeight + slotHeight + pageMargin;
  const eraListFrame = {
    left: width - columnWidth,
    top: eraListTop,
    width: columnWidth,
    height: height - eraListTop,
  };
  return {
    titleFrame: { left: 0, top: 0, width: columnWidth, height: titleHeight },
    slotFrame: { left: 0, top: titleHeight, width: columnWidth, height: slotHeight },
    getEraFrame: (eraId) =>
      getRowFrame(eraListFrame, ERA_IDS.indexOf(eraId), ERA_IDS.length, ERA_GAP_DP),
  };
}
