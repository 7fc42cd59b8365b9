import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

/** The small upper-case heading above a group of content. */
export function SectionHeading(textProps: AppTextProps): ReactElement {
  return <AppText role="heading" variant="overline" color="textMuted" {...textProps} />;
}
