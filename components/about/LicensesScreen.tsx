import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import licenseCatalog from '@/assets/generated/licenses.json';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/dimensions';
import type { LicenseEntry } from '@/lib/profile/license-catalog';

import { CreditGroup } from './CreditGroup';
import { ARTWORK_CREDITS, REFERENCE_CREDITS } from './credits';
import { LicenseSheet } from './LicenseSheet';
import { ListScreen } from './ListScreen';

interface LicenseRowProps {
  entry: LicenseEntry;
  onSelect: (entry: LicenseEntry) => void;
}

function LicenseRow({ entry, onSelect }: LicenseRowProps): ReactElement {
  return <ListRow title={entry.name} subtitle={entry.license} onPress={() => onSelect(entry)} />;
}

function CreditHeading({ title }: { title: string }): ReactElement {
  return <SectionHeading style={styles.heading}>{title}</SectionHeading>;
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedEntry, setSelectedEntry] = useState<LicenseEntry | null>(null);
  return (
    <>
      <ListScreen<LicenseEntry>
        title={t('about.licenses.title')}
        data={licenseCatalog.packages}
        renderItem={({ item }) => (
          <Card style={styles.packageCard}>
            <LicenseRow entry={item} onSelect={setSelectedEntry} />
          </Card>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <CreditHeading title={t('about.licenses.sections.artwork')} />
            <CreditGroup credits={ARTWORK_CREDITS} />
            <CreditHeading title={t('about.licenses.sections.references')} />
            <CreditGroup credits={REFERENCE_CREDITS} />
            <CreditHeading title={t('about.licenses.sections.fonts')} />
            <RowGroup>
              {licenseCatalog.fonts.map((font) => (
                <LicenseRow key={font.name} entry={font} onSelect={setSelectedEntry} />
              ))}
            </RowGroup>
            <CreditHeading title={t('about.licenses.sections.packages')} />
          </View>
        }
      />
      {selectedEntry && (
        <LicenseSheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  heading: { marginTop: SPACING.sm },
  packageCard: { marginBottom: SPACING.sm, paddingVertical: SPACING.xs },
});
