import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryScreen } from '@/components/progress/SummaryScreen';
import { Wreath } from '@/components/progress/Wreath';
import { XpTile } from '@/components/progress/XpTile';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StatTile } from '@/components/ui/StatTile';
import { WordSection } from '@/components/word/WordSection';
import { useHunt } from '@/hooks/hunt/useHuntStore';
import { useCorpus } from '@/hooks/useProgress';
import { getHuntXp } from '@/lib/progress/hunt-rules';
import { XP_REWARDS } from '@/lib/progress/xp';

import { EmptyHuntSummary } from './EmptyHuntSummary';

interface HuntSummaryProps {
  onReplay: () => void;
}

export function HuntSummary({ onReplay }: HuntSummaryProps): ReactElement {
  const { t } = useTranslation();
  const corpus = useCorpus();
  const hunt = useHunt((state) => state.hunt);
  const xpBefore = useHunt((state) => state.xpBefore);
  const foundWordIds = useHunt((state) => state.foundWordIds);
  const gainedXp = getHuntXp(hunt);
  const wordXp = hunt.found * XP_REWARDS.huntWord;
  const bonusXp = gainedXp - wordXp;
  const footer = (
    <ButtonRow
      buttons={[
        { label: t('common.back'), variant: 'secondary', onPress: () => router.back() },
        { label: t('result.replay'), onPress: onReplay },
      ]}
    />
  );

  if (hunt.found === 0) {
    return <EmptyHuntSummary footer={footer} />;
  }
  return (
    <SummaryScreen
      artwork={
        <Wreath value={`${hunt.found}/${hunt.target}`} caption={t('hunt.summary.wreathCaption')} />
      }
      title={t(`hunt.summary.titles.${hunt.status === 'finished' ? 'complete' : 'partial'}`)}
      tiles={
        <>
          <StatTile value={String(wordXp)} caption={t('hunt.summary.wordXp')} />
          <StatTile
            value={String(bonusXp)}
            caption={t('hunt.summary.bonusXp')}
            color={bonusXp > 0 ? 'primary' : 'text'}
          />
          <XpTile gainedXp={gainedXp} />
        </>
      }
      xpBefore={xpBefore}
      xpAfter={xpBefore + gainedXp}
      footer={footer}
    >
      <WordSection title={t('hunt.summary.words')} words={foundWordIds.map(corpus.getWord)} />
    </SummaryScreen>
  );
}
