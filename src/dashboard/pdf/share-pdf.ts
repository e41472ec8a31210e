import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { getLocales } from 'expo-localization';

import { readAsset } from '@/services/assets';
import { shareFile } from '@/services/shared-files';

import { createReport, type ReportSource } from './create-report';
import { captureParagraphs } from './print-views';
import { writePdf } from './write-pdf';

const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX'];

/** Writes the dashboard as a PDF and shares it, unless `onProgress` throws. */
export async function sharePdf(
  source: ReportSource,
  onProgress: (fraction: number) => Promise<void>,
): Promise<void> {
  const [report, regular, bold] = await Promise.all([
    createReport(source),
    readAsset(Inter_400Regular),
    readAsset(Inter_600SemiBold),
  ]);
  const bytes = await writePdf(report, {
    fontFiles: { regular, bold },
    drawParagraphs: (paragraphs) => captureParagraphs(paragraphs, source.captureView),
    paper: LETTER_PAPER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'Letter' : 'A4',
    locale: source.formatters.locale,
    formatPageNumber: (pageNumber, pageCount) =>
      source.t('dashboard.page', { ns: 'sharing', pageNumber, pageCount }),
    onProgress,
  });
  await onProgress(1);
  const title = [report.restriction, report.title].filter(Boolean).join(' ');
  await shareFile({ title, period: report.period, extension: 'pdf', bytes });
}
