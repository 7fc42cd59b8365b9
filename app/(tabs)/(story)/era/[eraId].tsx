import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EraScreen } from '@/components/story/era/EraScreen';
import type { EraId } from '@/lib/corpus/types';

export default function EraRoute(): ReactElement {
  const { eraId } = useLocalSearchParams<{ eraId: EraId }>();
  return <EraScreen eraId={eraId} />;
}
