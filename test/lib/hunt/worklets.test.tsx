import { findNearestCard } from '@/lib/hunt/aiming';
import { getCameraDirection } from '@/lib/hunt/camera-pose';
import { getArrowBearingRad } from '@/lib/hunt/guidance';
import { getCardOffset, projectCard } from '@/lib/hunt/projection';

/**
 * Lists the values captured by `worklet`, at any depth, that would crash on the UI thread: functions
 * without the directive, and names that were undefined because they are declared later. The file is
 * `.tsx` because only the phone presets run the Babel plugin that records `__closure`.
 */
function findInvalidCaptures(worklet): string[] {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (typeof value === 'function') {
      return '__closure' in value ? findInvalidCaptures(value) : [name];
    }
    return value === undefined ? [name] : [];
  });
}

const WORKLETS = {
  findNearestCard,
  getArrowBearingRad,
  getCameraDirection,
  getCardOffset,
  projectCard,
};

test.each(Object.entries(WORKLETS))(
  '%s captures only values that exist on the UI thread',
  (_name, worklet) => {
    expect(findInvalidCaptures(worklet)).toEqual([]);
  },
);
