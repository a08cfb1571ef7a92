export const choices = (text) => text.split('|').map((choice) => choice.trim());

/**
 * What the dev set's forms call things. `near` lists labels that look like a field's but count something else.
 * In `sections`, a title gives its meaning to a bare label such as "Issued".
 */
export const DEV_WORDINGS = {
  titles: choices(`Daily Sales Report | DAILY SALES STATEMENT | Showroom Daily Report | D.S.R. |
    DAY END SALES REPORT | Daily Sales MIS | Daily Sales Position | SHOWROOM DSR | Daily Business Report |
    Sales Report for the Day`),
  date: choices(`Date | Dated | DSR Date | For the day of | Dt. | Date of Report | Report for |
    Business Date | Date of Sales | Dated on | DSR Dt. | Report Dated`),
  today: choices(`Today | FTD | For the Day | Today's | Day | Today Actual | Daily | Today's Figure |
    This Day | F.T.D. | Day Actual`),
  month: choices(`MTD | Month to Date | Cumulative | Month Till Date | Cum. | This Month | Month Total |
    Till Date | MTD Actual | For the Month`),
  target: choices(`Target | Month Target | Tgt. | Plan | Day Target | Budget | Goal | Month Plan |
    Target (Month)`),
  earlier: choices('Yesterday | Prev. Day | LMTD | Last Month'),
  total: choices(`Total | TOTAL | Grand Total | Total : | G. Total | Day Total | Total for the Day |
    Outlet Total | TOTAL (All) | Sum Total`),
  item: choices('Particulars | Description | Parameter | Item | Activity | KPI'),
  figure: choices('Qty / Amt | Figure | Value | Nos. / Rs. | Actual | Count / Amount | Data'),
  done: choices('Done | Completed | Actual | Achieved'),
  otherStatuses: choices('Pending | Cancelled | Opening | Target | Awaited'),
  dmsBookings: choices(`Bookings punched in DMS | DMS Bkgs | No. of Bookings (DMS) | Bookings as per DMS |
    New Bookings in DMS | D.M.S. Booking | System Bookings (DMS) | Bookings entered in DMS |
    DMS Booking Nos. | Total Bookings in DMS | Bkg. (DMS) | Fresh Bookings - DMS | Orders booked in DMS |
    Booking Count as per DMS | Bookings | Bookings Recorded in DMS | DMS Bookings Today |
    New Car Bookings (DMS) | Bookings - DMS | Booking Entries in DMS | Bkngs. as per DMS |
    Customer Bookings (DMS) | DMS Booked Units`),
  deliveries: choices(`Vehicles Delivered | Deliveries Done | Delivery (Nos.) | Cars Delivered Today |
    Dlvy. Count | No. of Vehicles Delivered | Units Delivered | Deliveries Made | Vehicle Delivery |
    Delv. Nos. | Deliveries | Number of cars delivered | Customer Deliveries | Retail / Delivery |
    Vehicles Handed Over to Customers | Deliveries for the Day | Cars Dlvd. | Delivery Numbers |
    New Vehicle Deliveries | Delivered (Nos) | Completed Deliveries | Car Delivery Count`),
  ndcCount: choices(`NDC Issued | No Due Certificates Issued | N.D.C. | NDC (Nos.) | No Dues Cert. |
    Total NDCs | NDC | NDCs Given | No-Dues Certificate Count | NDC Nos. | No Dues Issued | Number of NDC |
    NDC (No Dues Certificate) | NDCs Raised | No Dues Certificates Given | N D C Issued | NDC - Count |
    No Due Cert. (Nos) | Number of No Dues Certificates | NDCs for the Day | NDC Papers Issued`),
  cashTally: choices(`Cash Received | Cash Collected (Rs.) | Cash Tally Amt. | Total Cash Collection |
    Cash Tallied | Physical Cash Tally | Cash Receipts (₹) | Day's Cash Collection | Cash Amount (INR) |
    Cash Coll. (Rs) | Cash as per Tally | Collection in Cash | Cash in Hand | Cash Tally Total |
    Cash Collected Today (₹) | Showroom Cash | Cash Receipts (Rs) | Cash Tally Amount |
    Cash Recd. at Counter | Total Cash in Rs. | Tallied Cash`),
  near: {
    dmsBookings: choices(`Bookings not in DMS | Manual Bkgs | Bookings Cancelled | Pending Bookings |
      Offline Bookings | Bookings yet to be punched | DMS Cancellations | Booking Backlog |
      Non-DMS Bookings | Bookings Pending Entry | Cancelled Bkngs. | Bookings in Manual Register |
      Bookings on Hold`),
    deliveries: choices(`Deliveries Planned Tomorrow | Delivery Pending | Vehicles Awaiting Delivery |
      Deliveries Due | Deliveries Postponed | Expected Deliveries | Deliveries Pending for RTO |
      Tomorrow Deliveries | Cars Yet to be Delivered`),
    ndcCount: choices(`NDC Awaited | Pending NDCs | NDC Not Issued | NDC on Hold |
      No Dues Certificates Pending | NDC Pending with Accounts | No Dues Awaited | NDCs Rejected`),
    cashTally: choices(`Opening Cash | Petty Cash Expenses | Cash Deposited in Bank | Cash B/F |
      Cash Refunds | Cash Short / Excess | Opening Cash in Hand | Cash Remitted | Refunds in Cash`),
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
  otherCounts: choices(`Walk-in Enquiries | Tele Enquiries | Test Drives | Home Visits | Finance Logins |
    Footfall | Exchange Evaluations | Digital Leads | Demo Drives | Hot Prospects | Insurance Policies |
    RTO Files Sent | Fresh Enquiries | Phone Leads | Test Drives Done | Field Visits | Finance Cases |
    Trade-ins`),
  otherModes: choices(`UPI Received | Card Receipts | Cheques Received | NEFT / RTGS | POS Machine |
    DD / Cheque | Total Collection | UPI / QR Receipts | Debit / Credit Card | Cheque Receipts |
    Online Transfer`),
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
