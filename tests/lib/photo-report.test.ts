import { describe, expect, it } from '@jest/globals';
import { inlineImages } from '@/lib/photo-report/inline-images';
import { buildReportHtml } from '@/lib/photo-report/report-html';
import { buildCallout, buildPhoto } from '../factories/callouts';

function buildReport(callouts, text = 'Orchard') {
  const company = { name: text, address: text };
  const texts = { title: text, clientName: text, address: text, datesText: '2 Jun 2027', issueDateText: '3 Jun 2027' };
  return { ...texts, company, callouts, imagesById: {}, formatInstant: () => '2 Jun 2027, 09:42' };
}

describe('buildReportHtml', () => {
  it('escapes every text that a user typed', () => {
    const text = 'Roof <B> & gutter #2';
    const callout = buildCallout({ comments: text, authorName: text, photos: [buildPhoto({ caption: text })] });
    const html = buildReportHtml(buildReport([callout], text));
    expect([html.includes('<B>'), html.split('Roof &lt;B&gt; &amp; gutter #2').length - 1]).toEqual([false, 9]);
  });

  it('numbers the photos across callouts', () => {
    const callouts = [buildCallout({ photos: [buildPhoto()] }), buildCallout({ photos: [buildPhoto(), buildPhoto()] })];
    expect(buildReportHtml(buildReport(callouts)).match(/Photo \d/g)).toEqual(['Photo 1', 'Photo 2', 'Photo 3']);
  });
});

describe('inlineImages', () => {
  it('encodes a download of several chunks as one data URI', async () => {
    const bytes = Uint8Array.from({ length: 200_000 }, (_, index) => index % 256);
    const imagesById = await inlineImages([buildPhoto({ id: 'a' })], async () => bytes);
    expect(imagesById).toEqual({ a: `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}` });
  });

  it('rejects when one download fails', async () => {
    await expect(inlineImages([buildPhoto()], () => Promise.reject(new Error('offline')))).rejects.toThrow('offline');
  });
});
