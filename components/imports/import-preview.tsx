import type { ColorName } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-calendar';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { Schemas } from '@/lib/api/types';
import { describeChange } from '@/lib/imports/changes';
import { joinDetails } from '@/lib/text';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { Notice } from '../ui/notice';
import { Column, Row } from '../ui/stack';

type ImportReport = Schemas['ImportReport'];

interface ImportPreviewProps {
  report: ImportReport;
  isPending: boolean;
  onChooseFile(): void;
  onSave(): void;
}

export function ImportPreview({ report, isPending, onChooseFile, onSave }: ImportPreviewProps) {
  const { formatNumber } = useFormatters();
  const changeCount = report.createdCount + report.updatedCount;
  const hasErrors = report.errorCount > 0;
  const canSave = !hasErrors && changeCount > 0;
  return (
    <>
      <ImportCounts report={report} />
      {hasErrors && (
        <Notice tone="danger">
          Nothing is imported until every error is fixed. Correct the file, then choose it again.
        </Notice>
      )}
      {!hasErrors && changeCount === 0 && <Notice tone="success">Everything in this file is already stored.</Notice>}
      {report.warnings.map((warning) => (
        <Notice key={warning} tone="warning">
          {warning}
        </Notice>
      ))}
      {canSave && (
        <AppButton
          label={`Import ${formatNumber(changeCount)} ${changeCount === 1 ? 'row' : 'rows'}`}
          icon="check"
          isDisabled={isPending}
          onPress={onSave}
        />
      )}
      <AppButton
        label="Choose another file"
        variant={hasErrors ? 'primary' : 'secondary'}
        isLoading={isPending}
        onPress={onChooseFile}
      />
      <ReportRows report={report} />
    </>
  );
}

export function ImportCounts({ report }: { report: ImportReport }) {
  const { formatNumber } = useFormatters();
  // Large text gets two rows of two counts.
  const countStyle = useIsLargeText() ? { width: '45%' as const } : undefined;
  const counts: { label: string; count: number; color: ColorName }[] = [
    { label: 'New', count: report.createdCount, color: 'success' },
    { label: 'Updated', count: report.updatedCount, color: 'info' },
    { label: 'Unchanged', count: report.unchangedCount, color: 'text' },
    { label: 'Errors', count: report.errorCount, color: 'danger' },
  ];
  return (
    <Card>
      <Row justify="space-around" canWrap>
        {counts.map(({ label, count, color }) => (
          <Column key={label} align="center" style={countStyle} accessible>
            <AppText variant="screenTitle" color={count > 0 ? color : 'secondaryText'} isCompact>
              {formatNumber(count)}
            </AppText>
            <AppText variant="detail" color="secondaryText">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function ReportRows({ report }: { report: ImportReport }) {
  const { formatNumber } = useFormatters();
  const getFooter = (rows: unknown[], totalCount: number) =>
    totalCount > rows.length ? `These are the first ${rows.length} of ${formatNumber(totalCount)}.` : undefined;
  return (
    <>
      <ListSection title="Errors" footer={getFooter(report.errors, report.errorCount)}>
        {report.errors.map(({ row, column, value, message }, index) => (
          <ListItem key={index} label={joinDetails(`Row ${row}`, column)} description={value && `“${value}”`}>
            <AppText variant="secondary" color="danger">
              {message}
            </AppText>
          </ListItem>
        ))}
      </ListSection>
      <ListSection title="To update" footer={getFooter(report.updated, report.updatedCount)}>
        {report.updated.map(({ row, title, subtitle, changes }) => (
          <ListItem key={row} label={title} description={subtitle} value={`Row ${row}`}>
            {changes.map((change) => (
              <AppText key={change.column} variant="secondary" color="info">
                {describeChange(change)}
              </AppText>
            ))}
          </ListItem>
        ))}
      </ListSection>
      <ListSection title="To create" footer={getFooter(report.created, report.createdCount)}>
        {report.created.map(({ row, title, subtitle }) => (
          <ListItem key={row} label={title} description={subtitle} value={`Row ${row}`} />
        ))}
      </ListSection>
    </>
  );
}
