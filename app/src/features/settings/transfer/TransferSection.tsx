import { type ReactNode, useState } from 'react';

import { Card } from '../../../ui/layout/Card';
import { ListRow } from '../../../ui/layout/ListRow';
import { Section } from '../../../ui/layout/Section';
import { useSingleFlight } from '../../../ui/useSingleFlight';
import { useExportBackup, useExportCsv } from './useExport';
import { useStartImport } from './useFileChooser';

export function TransferSection(): ReactNode {
  const startImport = useStartImport();
  const exportBackup = useSingleFlight(useExportBackup());
  const [csvProgress, setCsvProgress] = useState<number | null>(null);
  const exportCsv = useSingleFlight(useExportCsv(setCsvProgress));

  return (
    <Section title="Your data">
      <Card>
        <ListRow
          icon="download"
          title="Import"
          accessibilityLabel="Import"
          description="A backup, BG Stats, BoardGameGeek or a spreadsheet"
          onPress={startImport}
        />
        <ListRow
          icon="upload"
          title="Export JSON"
          accessibilityLabel="Export JSON"
          description="A backup of everything but cover photos"
          onPress={exportBackup}
        />
        <ListRow
          icon="list"
          title="Export CSV"
          accessibilityLabel="Export CSV"
          description={
            csvProgress === null
              ? 'Your plays, for a spreadsheet'
              : `Exporting… ${Math.round(csvProgress * 100)}%`
          }
          onPress={exportCsv}
        />
      </Card>
    </Section>
  );
}
