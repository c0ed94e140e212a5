import type { Schemas } from '../../api/types';
import type { Orientation } from './templates';

export type Report = Schemas['ReportView'];
export type ReportFormat = Report['format'];

/** The builder's choices besides the scope. The device remembers them for the next report. */
export interface ReportOptions {
  format: ReportFormat;
  /** Null for the standard template. */
  templateId: string | null;
  /** Null follows the template. */
  orientation: Orientation | null;
  includesComments: boolean;
}

export const INITIAL_REPORT_OPTIONS: ReportOptions = {
  format: 'pdf_photos',
  templateId: null,
  orientation: null,
  includesComments: true,
};

export function includesPhotos(format: ReportFormat): boolean {
  return format === 'pdf_photos' || format === 'images_zip';
}

export function isReportPending({ status }: Report): boolean {
  return status === 'queued' || status === 'running';
}
