import { reportBookingsQuery, reportExportQuery, reportQuery } from '#core/schemas/policy.js';
import { exportReport } from '../controllers/discountExport.js';
import { listReportBookings, showReport } from '../controllers/discountReport.js';
import { route } from './route.js';

export default [
  route(
    'GET /reports/discounts',
    { summary: "Sum up a period's discounts", may: 'report', query: reportQuery },
    showReport,
  ),
  route(
    'GET /reports/discounts/bookings',
    { summary: 'List the bookings behind a figure', may: 'report', query: reportBookingsQuery },
    listReportBookings,
  ),
  route(
    'GET /reports/discounts/export',
    { summary: 'Download the report as XLSX or CSV', may: 'report', query: reportExportQuery },
    exportReport,
  ),
];
