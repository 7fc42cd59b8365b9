import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountUp } from '@/components/ui/motion/CountUp';
import { StatTile } from '@/components/ui/StatTile';

interface XpTileProps {
  gainedXp: number;
}

/** A summary tile that counts up to the XP gained. */
export function XpTile({ gainedXp }: XpTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatTile value={`+${gainedXp}`} caption={t('common.xpCaption')} color="rewardText">
      +<CountUp value={gainedXp} />
    </StatTile>
  );
}
