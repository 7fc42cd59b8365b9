import type { Language } from '@/lib/corpus/types';

import type { DeviceName } from '../support/fixtures';

export interface TourVariant {
  name: string;
  language: Language;
  fontScale: number;
  /** Ends with the phone, on which a scene continues. */
  deviceNames: DeviceName[];
}

export const TOUR_VARIANTS: TourVariant[] = [
  {
    name: 'ru',
    language: 'ru',
    fontScale: 1,
    deviceNames: ['smallPhone', 'phoneLandscape', 'tabletLandscape', 'tablet', 'phone'],
  },
  { name: 'en', language: 'en', fontScale: 1, deviceNames: ['smallPhone', 'phone'] },
  { name: 'large-text', language: 'ru', fontScale: 2, deviceNames: ['phone'] },
];
