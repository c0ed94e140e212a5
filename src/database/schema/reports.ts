import { createRecordTable } from './recordTable';

export const REPORT_SCHEMA = [createRecordTable('report_templates')];
