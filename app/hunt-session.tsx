import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HuntSessionScreen } from '@/components/hunt/HuntSessionScreen';
import { parseHuntRequest } from '@/lib/hunt/hunt-request';

export default function HuntSessionRoute(): ReactElement {
  const params = useLocalSearchParams<{ wordCount?: string; eraId?: string }>();
  return <HuntSessionScreen request={parseHuntRequest(params)} />;
}
