import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useEraChoiceTitle } from '@/hooks/useEraChoiceTitle';
import { ERA_IDS, type EraId } from '@/lib/corpus/types';

import { RadioRow } from './RadioRow';

/** An `eraId` of `undefined` stands for all eras. */
interface EraRadioGroupProps {
  selectedEraId: EraId | undefined;
  getSubtitle: (eraId: EraId | undefined) => string;
  renderThumbnail: (eraId: EraId | undefined) => ReactNode;
  onSelect: (eraId: EraId | undefined) => void;
}

interface EraRadioRowProps extends EraRadioGroupProps {
  eraId: EraId | undefined;
}

function EraRadioRow({
  eraId,
  selectedEraId,
  getSubtitle,
  renderThumbnail,
  onSelect,
}: EraRadioRowProps): ReactElement {
  const title = useEraChoiceTitle(eraId);
  return (
    <RadioRow
      title={title}
      subtitle={getSubtitle(eraId)}
      leading={renderThumbnail(eraId)}
      isSelected={eraId === selectedEraId}
      onPress={() => onSelect(eraId)}
    />
  );
}

/** A single-choice list of "All eras" followed by each era. */
export function EraRadioGroup(props: EraRadioGroupProps): ReactElement {
  return (
    <View role="radiogroup">
      {[undefined, ...ERA_IDS].map((eraId) => (
        <EraRadioRow key={eraId ?? 'all'} eraId={eraId} {...props} />
      ))}
    </View>
  );
}
