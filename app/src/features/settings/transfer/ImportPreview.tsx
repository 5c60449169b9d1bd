import type { Preferences } from '@tracker/core/library';
import {
  commitImport,
  type ImportInput,
  type ImportOptions,
  type ImportReceipt,
  planImport,
  type ProgressReporter,
} from '@tracker/core/transfer';
import type { SheetMapping } from '@tracker/core/transfer/spreadsheet';
import { type ReactNode, useCallback, useState } from 'react';

import { useLibrary, useLibraryState, useLibraryView } from '../../../state/library';
import { useServices } from '../../../state/services';
import { Button } from '../../../ui/controls/Button';
import { Card } from '../../../ui/layout/Card';
import { Notice } from '../../../ui/layout/Notice';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { useSingleFlight } from '../../../ui/useSingleFlight';
import { RemoteCoversRow } from '../RemoteCoversSwitch';
import { FileSummary, RefusedFileNotices } from './FileSummary';
import { ImportChoices } from './ImportChoices';
import { ImportNotices } from './ImportNotices';
import { ImportProgress } from './ImportProgress';
import { describeImportError } from './importText';
import { SamplePlays } from './SamplePlays';
import { SheetMappingEditor } from './spreadsheet/SheetMappingEditor';
import { yieldToUi } from './timeSlicing';
import { useProgressTask } from './useProgressTask';

interface ImportPreviewProps {
  input: ImportInput;
  onCommitStart: () => void;
  onCommitted: (receipt: ImportReceipt) => void;
}

export function ImportPreview({
  input,
  onCommitStart,
  onCommitted,
}: ImportPreviewProps): ReactNode {
  const library = useLibrary();
  const view = useLibraryView();
  const { clock } = useServices();
  const preferences = useLibraryState((state) => state.preferences);
  const [changedPreferences, setChangedPreferences] = useState<Partial<Preferences>>({});
  const { areRemoteCoversEnabled } = { ...preferences, ...changedPreferences };
  const [sheets, setSheets] = useState(input.sheets);
  const [options, setOptions] = useState<ImportOptions>({});
  const [commitProgress, setCommitProgress] = useState<number | null>(null);
  const [commitError, setCommitError] = useState<unknown>();

  const planning = useProgressTask(
    useCallback(
      (reportProgress: ProgressReporter) =>
        planImport(view, { ...input, sheets, options, nowMs: clock.now() }, reportProgress),
      [view, input, sheets, options, clock],
    ),
  );
  const plan = planning.value;

  const confirmImport = useSingleFlight(async () => {
    if (!plan) return;
    onCommitStart();
    setCommitProgress(0);
    await yieldToUi();
    try {
      onCommitted(await commitImport(library, plan, changedPreferences, setCommitProgress));
    } catch (error) {
      setCommitError(error);
      setCommitProgress(null);
    }
  });

  function setMapping(sheetIndex: number, mapping: SheetMapping): void {
    setSheets(sheets.map((sheet, index) => (index === sheetIndex ? { ...sheet, mapping } : sheet)));
  }

  function renderFooter(): ReactNode {
    if (commitProgress !== null) return <ImportProgress label="Saving" fraction={commitProgress} />;
    if (planning.progress !== null) {
      return <ImportProgress label="Checking" fraction={planning.progress} />;
    }
    const error = planning.error ?? commitError;
    const question = plan?.openQuestions[0];
    return (
      <>
        {error !== undefined && <Notice tone="error" message={describeImportError(error)} />}
        {question !== undefined && <Notice tone="warning" message={question} />}
        <Button
          mode="contained"
          label="Confirm import"
          isDisabled={planning.error !== undefined || question !== undefined}
          onPress={confirmImport}
        />
      </>
    );
  }

  if (!plan) return <Screen title="Import">{renderFooter()}</Screen>;

  return (
    <Screen title="Import" footer={renderFooter()}>
      <RefusedFileNotices files={input.refusedFiles} />
      <FileSummary input={input} plan={plan} />
      <ImportChoices plan={plan} options={options} onChange={setOptions} />
      {sheets.map(({ name, grid, mapping }, index) => (
        <Section key={index} title={sheets.length > 1 ? `Columns of ${name}` : 'Columns'}>
          <SheetMappingEditor
            grid={grid}
            mapping={mapping}
            onChange={(changed) => setMapping(index, changed)}
          />
        </Section>
      ))}
      <SamplePlays view={plan.sampleView} />
      {plan.hasRemoteCovers && (
        <Card isPadded>
          <RemoteCoversRow
            value={areRemoteCoversEnabled}
            onChange={(value) => setChangedPreferences({ areRemoteCoversEnabled: value })}
          />
        </Card>
      )}
      <ImportNotices notices={plan.notices} />
    </Screen>
  );
}
