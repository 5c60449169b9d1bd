import { groupBy } from '@tracker/core/model';
import type { ImportInput, ImportPlan, RefusedFile } from '@tracker/core/transfer';
import type { ReactNode } from 'react';

import { formatCount, formatNumber, joinDetails } from '../../../ui/format';
import { FactList } from '../../../ui/layout/FactList';
import { Notice } from '../../../ui/layout/Notice';
import { Section } from '../../../ui/layout/Section';
import { Text } from '../../../ui/Text';
import { COUNTED_TABLES, FORMAT_LABELS } from './importText';

export function RefusedFileNotices({ files }: { files: readonly RefusedFile[] }): ReactNode {
  return files.map(({ name, reason }, index) => (
    <Notice key={index} tone="error" message={`Can't import ${name}. ${reason}`} />
  ));
}

/** Which files were read, and how much of them is new. */
export function FileSummary({ input, plan }: { input: ImportInput; plan: ImportPlan }): ReactNode {
  const filesByFormat = groupBy(input.acceptedFiles, ({ format }) => format);
  const facts = COUNTED_TABLES.map(({ table, title }) => {
    const { added, updated, unchanged } = plan.counts[table];
    const summary = joinDetails(
      added > 0 && `${formatNumber(added)} new`,
      updated > 0 && `${formatNumber(updated)} updated`,
      unchanged > 0 && `${formatNumber(unchanged)} already here`,
    );
    return [title, summary || (table === 'plays' && 'None')] as const;
  });

  return (
    <Section title="Preview">
      {[...filesByFormat].map(([format, files]) => (
        <Text key={format} color="onSurfaceVariant">
          {joinDetails(
            FORMAT_LABELS[format],
            files.length === 1 ? files[0]?.name : formatCount(files.length, 'file'),
          )}
        </Text>
      ))}
      <FactList facts={Object.fromEntries(facts)} />
    </Section>
  );
}
