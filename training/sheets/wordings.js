export const choices = (text) => text.split('|').map((choice) => choice.trim());

/**
 * What the dev set's forms call things. `near` lists labels that look like a field's but count something else.
 * In `sections`, a title gives its meaning to a bare label such as "Issued".
 */
export const DEV_WORDINGS = {
  titles: choices(
    'Daily Sales Report | DAILY SALES STATEMENT | Showroom Daily Report | D.S.R. | DAY END SALES REPORT | Daily Sales MIS',
  ),
  date: choices(
    'Date | Dated | DSR Date | For the day of | Dt. | Date of Report | Report for | Business Date',
  ),
  today: choices("Today | FTD | For the Day | Today's | Day | Today Actual | Daily"),
  month: choices('MTD | Month to Date | Cumulative | Month Till Date | Cum. | This Month'),
  target: choices('Target | Month Target | Tgt. | Plan | Day Target | Budget'),
  earlier: choices('Yesterday | Prev. Day | LMTD | Last Month'),
  total: choices('Total | TOTAL | Grand Total | Total : | G. Total | Day Total'),
  item: choices('Particulars | Description | Parameter | Item | Activity | KPI'),
  figure: choices('Qty / Amt | Figure | Value | Nos. / Rs. | Actual | Count / Amount | Data'),
  done: choices('Done | Completed | Actual | Achieved'),
  otherStatuses: choices('Pending | Cancelled | Opening | Target | Awaited'),
  dmsBookings: choices(`Bookings punched in DMS | DMS Bkgs | No. of Bookings (DMS) | Bookings as per DMS |
    New Bookings in DMS | D.M.S. Booking | System Bookings (DMS) | Bookings entered in DMS | DMS Booking Nos. |
    Total Bookings in DMS | Bkg. (DMS) | Fresh Bookings - DMS | Orders booked in DMS | Booking Count as per DMS | Bookings`),
  deliveries:
    choices(`Vehicles Delivered | Deliveries Done | Delivery (Nos.) | Cars Delivered Today | Dlvy. Count |
    No. of Vehicles Delivered | Units Delivered | Deliveries Made | Vehicle Delivery | Delv. Nos. | Deliveries |
    Number of cars delivered | Customer Deliveries | Retail / Delivery`),
  ndcCount:
    choices(`NDC Issued | No Due Certificates Issued | N.D.C. | NDC (Nos.) | No Dues Cert. | Total NDCs | NDC |
    NDCs Given | No-Dues Certificate Count | NDC Nos. | No Dues Issued | Number of NDC | NDC (No Dues Certificate)`),
  cashTally:
    choices(`Cash Received | Cash Collected (Rs.) | Cash Tally Amt. | Total Cash Collection | Cash Tallied |
    Physical Cash Tally | Cash Receipts (₹) | Day's Cash Collection | Cash Amount (INR) | Cash Coll. (Rs) |
    Cash as per Tally | Collection in Cash | Cash in Hand`),
  near: {
    dmsBookings:
      choices(`Bookings not in DMS | Manual Bkgs | Bookings Cancelled | Pending Bookings | Offline Bookings |
      Bookings yet to be punched | DMS Cancellations | Booking Backlog | Non-DMS Bookings`),
    deliveries:
      choices(`Deliveries Planned Tomorrow | Delivery Pending | Vehicles Awaiting Delivery | Deliveries Due |
      Deliveries Postponed | Expected Deliveries`),
    ndcCount: choices(
      'NDC Awaited | Pending NDCs | NDC Not Issued | NDC on Hold | No Dues Certificates Pending',
    ),
    cashTally: choices(
      'Opening Cash | Petty Cash Expenses | Cash Deposited in Bank | Cash B/F | Cash Refunds | Cash Short / Excess',
    ),
  },
  sections: {
    dmsBookings: {
      titles: choices('Bookings | Booking Status | Orders'),
      own: choices('DMS | In DMS | Punched in DMS | As per DMS'),
      others: choices('Manual | Cancelled | Not punched'),
    },
    deliveries: {
      titles: choices('Deliveries | Vehicle Deliveries | Delivery Status'),
      own: choices('Done | Completed | Today | Actual'),
      others: choices('Pending | Planned | MTD'),
    },
    ndcCount: {
      titles: choices('NDC | No Dues Certificates | NDC Status'),
      own: choices('Issued | Issued today | Received'),
      others: choices('Pending | Awaited | On hold'),
    },
    cashTally: {
      titles: choices('Collections | Receipts (Rs.) | Payments Received'),
      own: choices('Cash | By Cash | In cash'),
      others: choices('UPI | Card | Cheque | NEFT'),
    },
  },
  otherCounts:
    choices(`Walk-in Enquiries | Tele Enquiries | Test Drives | Home Visits | Finance Logins | Footfall |
    Exchange Evaluations | Digital Leads | Demo Drives | Hot Prospects | Insurance Policies | RTO Files Sent`),
  otherModes: choices(
    'UPI Received | Card Receipts | Cheques Received | NEFT / RTGS | POS Machine | DD / Cheque | Total Collection',
  ),
  modeHeadings: choices('Mode | No. of Receipts | Amount'),
  cashBook: choices('Opening Balance | Less: Deposited in Bank | Closing Balance'),
  noteTitles: choices('Cash Denomination | Denomination Details | Cash Tally | Cash Count'),
  noteHeadings: [
    choices('Notes | Pcs | Value'),
    choices('Denomination | Count | Amount (Rs.)'),
    choices('Note | Nos. | Total'),
  ],
  model: choices('Model | Car Line | Variant'),
  models: choices('Avira | Nuvio | Torrent | Orvan 7S | Kestra EV | Zelo'),
};
