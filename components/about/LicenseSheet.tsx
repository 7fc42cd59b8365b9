import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import licenseCatalog from '@/assets/generated/licenses.json';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { getLicenseText, type LicenseEntry } from '@/lib/profile/license-catalog';

interface LicenseSheetProps {
  entry: LicenseEntry;
  onClose: () => void;
}

export function LicenseSheet({ entry, onClose }: LicenseSheetProps): ReactElement {
  const { t } = useTranslation();
  const text = getLicenseText(licenseCatalog, entry);
  return (
    <Sheet title={entry.name} onClose={onClose}>
      <AppText variant="captionBold" color="rewardText" selectable>
        {[entry.license, entry.repository].filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="caption" selectable>
        {text === '' ? t('about.licenses.missingText') : text}
      </AppText>
    </Sheet>
  );
}
