import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryScreen } from '@/components/progress/SummaryScreen';
import { Wreath } from '@/components/progress/Wreath';
import { XpTile } from '@/components/progress/XpTile';
import { StatTile } from '@/components/ui/StatTile';
import { WordSection } from '@/components/word/WordSection';
import { formatPercent, getAccuracy, getAccuracyGrade, getScore } from '@/lib/progress/statistics';

import { ResultActions, type ResultActionsProps } from './ResultActions';
import { XpBreakdown } from './XpBreakdown';

export function ResultView(props: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const { session, xpBefore, xpAfter, wrongWords, collectedWords } = props.summary;
  const score = getScore(session.correct);
  const accuracy = getAccuracy(session.correct, session.rounds);
  return (
    <SummaryScreen
      artwork={<Wreath value={String(score)} caption={t('result.points', { count: score })} />}
      title={t(`result.titles.${getAccuracyGrade(accuracy ?? 0)}`)}
      tiles={
        <>
          <StatTile
            value={`${session.correct} / ${session.rounds}`}
            caption={t('result.correct')}
          />
          <StatTile
            value={formatPercent(accuracy)}
            caption={t('result.accuracy')}
            color="primary"
          />
          <XpTile gainedXp={xpAfter - xpBefore} />
        </>
      }
      xpBefore={xpBefore}
      xpAfter={xpAfter}
      footer={<ResultActions {...props} />}
    >
      <XpBreakdown summary={props.summary} />
      <WordSection title={t('result.wrongWords')} words={wrongWords} />
      <WordSection title={t('result.collectedWords')} words={collectedWords} />
    </SummaryScreen>
  );
}
