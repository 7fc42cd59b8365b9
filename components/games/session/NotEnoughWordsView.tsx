import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import type { SessionRequest } from '@/lib/games/word-selection';

interface NotEnoughWordsViewProps {
  request: SessionRequest;
}

/** Shown instead of a board when no session can be planned for `request`. */
export function NotEnoughWordsView({ request }: NotEnoughWordsViewProps): ReactElement {
  const { t } = useTranslation();
  const reason = request.origin === 'review' ? 'nothingDue' : 'notEnoughWords';
  return (
    <Screen footer={<Button label={t('common.back')} onPress={() => router.back()} />}>
      <StateView
        pictogram="scroll-unfurled"
        title={t(`games.${reason}.title`)}
        message={t(`games.${reason}.message`)}
      />
    </Screen>
  );
}
