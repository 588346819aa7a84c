import { DisplayableError } from '@/lib/api/errors';
import { fetchAllPages } from '@/lib/api/pagination';
import type { Schemas } from '@/lib/api/types';
import { toLocalDate } from '@/lib/dates/time-zone';
import { inlineImages } from '@/lib/photo-report/inline-images';
import { buildReportHtml, type PhotoReport } from '@/lib/photo-report/report-html';
import { sharePdf } from '@/services/files';
import { api } from '@/stores/api';
import { useActionMutation } from '../api/use-action-mutation';
import { useAccount } from '../auth/use-account';
import { useFormatters, useToday } from '../use-calendar';

/** The print engine holds every inlined image in memory. */
const MAX_REPORT_PHOTO_COUNT = 120;
const MAX_FILE_TITLE_LENGTH = 50;

type ReportSubject = Pick<PhotoReport, 'title' | 'clientName' | 'address' | 'callouts'> & { instants: string[] };

export function useJobPhotoReport() {
  const shareReport = useReportSharing();
  return useActionMutation({
    async mutationFn(job: Schemas['Job']) {
      const callouts = await fetchAllPages((page) => api.get('/callouts', { query: { ...page, jobId: job.id } }));
      // A job that ends at midnight does not reach the next day.
      const lastInstant = new Date(Date.parse(job.end) - 1).toISOString();
      await shareReport({ ...job, callouts: callouts.reverse(), instants: [job.start, lastInstant] });
    },
  });
}

export function useCalloutPhotoReport() {
  const shareReport = useReportSharing();
  return useActionMutation({
    mutationFn: (callout: Schemas['Callout']) =>
      shareReport({
        ...callout,
        title: callout.jobTitle ?? 'Site visit',
        callouts: [callout],
        instants: [callout.createdAt],
      }),
  });
}

function useReportSharing(): (subject: ReportSubject) => Promise<void> {
  const [{ company }, today, { formatDate, formatInstantTime }] = [useAccount(), useToday(), useFormatters()];
  const formatInstantDate = (instant: string) => formatDate(toLocalDate(instant, company.timeZone), 'withYear');

  return async ({ title, clientName, address, callouts, instants }) => {
    const photos = callouts.flatMap((callout) => callout.photos);
    if (photos.length > MAX_REPORT_PHOTO_COUNT) {
      throw new DisplayableError(`A report holds up to ${MAX_REPORT_PHOTO_COUNT} photos. Share one callout at a time.`);
    }
    const html = buildReportHtml({
      company,
      title,
      clientName,
      address,
      callouts,
      datesText: [...new Set(instants.map(formatInstantDate))].join(' – '),
      issueDateText: formatDate(today, 'withYear'),
      imagesById: await inlineImages(photos, ({ url }) => api.download(url, { size: 'print' })),
      formatInstant: (instant) => `${formatInstantDate(instant)}, ${formatInstantTime(instant)}`,
    });
    const fileTitle = [...(clientName ?? title)].slice(0, MAX_FILE_TITLE_LENGTH).join('');
    await sharePdf(html, `Photo report ${fileTitle} ${today}.pdf`);
  };
}
