import { type ReactElement, useEffect, useRef } from 'react';
import type { Text } from 'react-native';

import { STANDARD_DURATION_MS } from '@/constants/motion';
import { useServices } from '@/hooks/useServices';

import { AppText, type AppTextProps } from './AppText';

/** The heading of a sheet, dialog or panel. It takes the screen reader's focus when it mounts. */
export function FocusedHeading(textProps: AppTextProps): ReactElement {
  const { focusElement } = useServices().accessibility;
  const headingRef = useRef<Text>(null);

  useEffect(() => {
    // An element cannot take focus while its entrance animation still has zero opacity.
    const timer = setTimeout(() => {
      if (headingRef.current) {
        focusElement(headingRef.current);
      }
    }, STANDARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [focusElement]);

  return (
    <AppText
      ref={headingRef}
      role="heading"
      variant="heading"
      maxFontSizeMultiplier={1.3}
      {...textProps}
    />
  );
}
