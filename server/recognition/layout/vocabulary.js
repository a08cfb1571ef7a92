/** The words that sales reports use, by what they mean to the reader. Spaces and dots are ignored in matching. */
export const WORDS_BY_CONCEPT = {
  // What is counted.
  booking: `booking bookings booked bkg bkgs bkng bkngs bking bkings bkd order orders bk bks obf obfs dmsbook bookg
    bookgs reservation reservations`,
  dms: `dms gdms ctdms system sys punched punching punch erp crm sap siebel portal software dealermanagement computer
    computerised computerized oms`,
  cash: 'cash currency',
  delivery: `delivery deliveries delivered deliverys dlv dlvs dlvy dlvry dlvd dlvrs dlvries del dely delv delvs delvy
    delvd delvry deliv delivs dels dlvys dlys handover handovers deliver dlvr delvr delvrs`,
  handed: 'handed',
  ndc: `ndc ndcs nodue nodues nildue nildues duesclearance duescleared duesclear duescertificate duescertificates
    zerodues zerodue ndcertificate ndcertificates ndcert nodemand duesfree nopendingdues nooutstandingdues`,
  // An NOC is another paper, but it is also how a soft photo of "NDC" reads.
  noc: 'noc nocs',
  retail: `retail retails retailed sold gateout gateouts gatedout rolledout dispatched dispatches despatched dispatch
    despatch`,
  denomination: 'denomination denominations denom',
  date: 'date dated dt',

  // Which cash.
  tally: 'tally tallied counted physical physically reconciled tly tallies reconciliation recon',
  receipt: `collection collections collected coll colln collec colltn collctn received rec recd rcvd recvd receipt
    receipts rcpt rcpts takings inflow inward intake collns colls recpt recpts rcd rcv realised realized recovered
    mopup`,
  balance: 'closing clg balance bal inhand onhand hand cl closg',

  // When, and which column.
  today:
    'today todays ftd day days daily tdy fortheday ontheday currentday presentday reportingday ondate dtd tday',
  otherPeriod: `mtd ytd wtd qtd lmtd lymtd lm ly lysm mth accumulated ftm month monthly months cumulative cum cumm
    cumul yesterday yesterdays yday previous prev last week weekly year yearly quarter tilldate todate uptodate sofar
    tomorrow next progressive running tilltoday uptotoday tillnow upto priorday prior earlier annual mnth mthly
    montotal cumltv tmr tmrw tmw yest ystd fortnight`,
  actual: 'actual actuals act achieved achievement achvd ach achv actl achvmt performance result results',
  total: 'total totals tot ttl grand net overall sum allmodels combined aggregate consolidated',
  subtotal: 'subtotal',
  count: 'no nos number numbers num count counts cnt qty quantity units unit pcs pieces notes',
  amount: 'amount amt rs inr rupees ps paise',
  figure: 'value values figure figures data fig figs',
  vehicle: 'vehicle vehicles veh vehs car cars keys',

  // Anything that makes a label another figure than the one wanted.
  opening: 'opening op opg opn ob bf broughtforward bd broughtfwd broughtdown start morning',
  nearMiss: `pending pend pendg pndg manual manually cancelled canceled cancel cancellation cancellations
    cancelations canc cxl awaited awaiting await waiting due outstanding backlog target targets tgt plan planned
    budget forecast expected projected scheduled proposed promised tentative lost hold delayed postponed deferred
    overdue not non without yet tobe un unpunched undelivered offline outside rejected refused returned return refund
    refunds refunded deposit deposited deposits banked remitted petty expense expenses exp paid spent payout payouts
    disbursed discount discounts short shortage excess difference diff variance gap shortfall memo float withdrawn
    withdrawal carry forward cf applied requested required process progress remaining ready percent average avg ratio
    charges challan challans complaints feedback provisional kaccha wip tbd unissued unposted missed missing void
    voided dropped aborted rescheduled upcoming pipeline estimated estimate likely goal objective committed
    commitment lapsed expired stuck blocked incomplete unconfirmed duplicate handwritten outflow outward imprest
    conversion growth ageing aging left carriedforward carriedfwd carriedover backorder backorders cashback offdms
    offsystem man kachha kacha verbal reversed reversal cncl cancld cnl pndng pen queue linedup slipped failed future
    request requests reqd unsigned approval awtd os withheld denied declined toissue topunch todeliver todo
    receivable receivables dep expenditure voucher vouchers limit withdrawals trgt quota norm var togo unentered
    unrecorded unbilled unaccounted unverified uncleared uncollected transferred advance advances held late`,

  otherMode: `card cards upi neft rtgs imps cheque cheques chq dd draft online digital bank finance financier pos swipe
    swipes wallet paytm gpay phonepe qr netbanking transfer transfers credit debit cashless`,
  otherSubject: `enquiry enquiries inquiry inquiries enq walk walkins walkin footfall test drive drives exchange
    evaluation evaluations invoice invoices invoiced billing billed stock transit insurance accessories accessory
    warranty service workshop spares parts leads calls visits follow followups registration registrations rto gate
    pass passes loan loans quotation quotations allotment allotments pdi used prospects demo corporate fleet amc rsa
    fastag tradein tradeins`,
  heading: `particulars description details item items parameter parameters activity head metric model models variant
    segment kpi line period category type checked verified approved cashier manager accountant executive consultant
    leader outlet branch code name mode time product`,
  aside: 'sr sl sno serial remarks remark comments comment sign signature initials uom',
  coins: 'coins coin',
  title: 'dsr',

  // Words whose sense depends on the subject: "NDC Papers Issued" is wanted, "Paper Bookings" and "Cash Issued" are not.
  byHand: 'paper papers register registers book books ledger diary',
  outward: 'issued issue given released sent submitted provided',
  // A label with one of these is used only for want of a better, and flagged.
  perhapsOther: 'open live old back token tokens',

  // What follows one of these qualifies the figure, and does not make it another.
  except: 'excl excluding except incl including netof otherthan after',

  // Words that change nothing.
  report: 'report statement mis',
  done: `made done taken entered logged created recorded posted generated raised completed complete confirmed
    obtained cleared effected executed registered updated uploaded new fresh keyed fed prepared granted closed
    captured added opened accepted inputted input saved secured synced appearing reflected reflecting shown reported
    lodged carriedout successful successfully finished performed printed stamped processed filed passed authorised
    authorized sanctioned finalised finalized concluded fulfilled placed furnished`,
  sales: 'sales sale',
  filler: `of in on the for as per at by to and from with entries entry certificate certificates cert certs certi
    letter letters slips form forms customer customers showroom counter over out all final end eod during only
    clearance payment payments summary box drawer safe position status gross this business via through thru into is
    were was how many much signed accounts acct dept close hard chest till cust clients docs documents sheet whole
    dealer dealership file files copy copies case cases cft ctf certif ceremony ceremonies locker liquid evening
    handled turnover against id ids our current available same desk gone`,
};
