import { router } from 'expo-router';
import { useImport, useImportFormat, useShareTemplate, type ImportResult } from '@/hooks/imports/use-import';
import { getErrorMessage } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { IMPORT_COLLECTIONS, IMPORT_ORDER, type ImportCollection } from '@/lib/imports/collections';
import { goBack } from '../screens/navigation-header';
import { QueryContent } from '../screens/query-content';
import { ScrollScreen } from '../screens/scroll-screen';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { EmptyView } from '../ui/empty-view';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { ProgressBar } from '../ui/progress-bar';
import { StatusTag } from '../ui/status-tag';
import { ImportCounts, ImportPreview } from './import-preview';

export function ImportScreen({ collection }: { collection: ImportCollection }) {
  const { result, uploadFraction, error, isPending, chooseFile, savePreviewedFile } = useImport(collection);

  function renderStep() {
    if (uploadFraction !== null) return <UploadProgress fraction={uploadFraction} isSaving={result !== null} />;
    if (!result) return <FileChoice collection={collection} isPending={isPending} onChooseFile={chooseFile} />;
    if (result.isSaved) return <ImportSummary collection={collection} result={result} />;
    return (
      <ImportPreview
        report={result.report}
        isPending={isPending}
        onChooseFile={chooseFile}
        onSave={() => savePreviewedFile(result.file)}
      />
    );
  }

  return (
    <ScrollScreen
      title={`Import ${IMPORT_COLLECTIONS[collection].title.toLowerCase()}`}
      subtitle={result?.file.fileName ?? 'Excel or CSV, up to 10 MB and 50,000 rows'}
    >
      {error && <Notice tone="danger">{getErrorMessage(error)}</Notice>}
      {renderStep()}
    </ScrollScreen>
  );
}

interface FileChoiceProps {
  collection: ImportCollection;
  isPending: boolean;
  onChooseFile(): void;
}

function FileChoice({ collection, isPending, onChooseFile }: FileChoiceProps) {
  const [formatQuery, shareTemplate] = [useImportFormat(collection), useShareTemplate(collection)];
  return (
    <>
      <AppButton label="Choose a file" icon="upload-file" isLoading={isPending} onPress={onChooseFile} />
      <AppButton
        label="Get the template"
        icon="download"
        variant="secondary"
        isLoading={shareTemplate.isPending}
        onPress={shareTemplate.run}
      />
      <QueryContent query={formatQuery}>{(format) => <ColumnList format={format} />}</QueryContent>
    </>
  );
}

function ColumnList({ format: { columns } }: { format: Schemas['ImportFormat'] }) {
  const keyText = columns.flatMap(({ header, isKey }) => (isKey ? [header.toLowerCase()] : [])).join(' and ');
  return (
    <ListSection
      title="Columns, in any order"
      footer={`A row with a known ${keyText} updates that record, and an empty cell keeps what is stored. Format phone numbers and references as Text to keep their leading zeros.`}
    >
      {columns.map(({ header, hint, isRequired }) => (
        <ListItem
          key={header}
          label={header}
          description={hint}
          trailing={isRequired && <StatusTag label="Required" tone="accent" />}
        />
      ))}
    </ListSection>
  );
}

function UploadProgress({ fraction, isSaving }: { fraction: number; isSaving: boolean }) {
  const serverStep = isSaving ? 'Saving the rows…' : 'Checking the rows…';
  const step = fraction < 1 ? 'Sending the file…' : serverStep;
  return (
    <Card>
      <AppText variant="bodyStrong" aria-live="polite">
        {step}
      </AppText>
      <ProgressBar fraction={fraction} label={step} />
    </Card>
  );
}

function ImportSummary({ collection, result }: { collection: ImportCollection; result: ImportResult }) {
  const nextCollection = IMPORT_ORDER[IMPORT_ORDER.indexOf(collection) + 1];
  return (
    <>
      <EmptyView
        icon="task-alt"
        tone="success"
        title="Import complete"
        message="Everyone in the company can now see these records."
      />
      <ImportCounts report={result.report} />
      {nextCollection && (
        <AppButton
          label={`Next: ${IMPORT_COLLECTIONS[nextCollection].title.toLowerCase()}`}
          onPress={() => router.replace(`/import/${nextCollection}`)}
        />
      )}
      <AppButton label="Done" variant={nextCollection ? 'secondary' : 'primary'} onPress={goBack} />
    </>
  );
}
