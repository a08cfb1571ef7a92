/** Home's five counts, and the filtered list behind each. */
export const counts = [
  {
    key: 'dsrsPendingReview',
    caption: 'DSRs pending review',
    short: 'DSRs',
    icon: 'description',
    dark: true,
    screen: 'DsrList',
    filters: { status: 'pending_review' },
  },
  {
    key: 'unmatchedGatePasses',
    caption: 'Unmatched gate passes',
    short: 'Gate passes',
    icon: 'link-off',
    screen: 'GatePassList',
    filters: { matchStatus: 'unmatched' },
  },
  {
    key: 'priorityObservations',
    caption: 'Priority observations',
    short: 'Priority',
    icon: 'priority-high',
    screen: 'ObservationList',
    filters: { status: 'open', priority: 'priority' },
  },
  {
    key: 'standardObservations',
    caption: 'Standard observations',
    short: 'Standard',
    icon: 'flag',
    dark: true,
    screen: 'ObservationList',
    filters: { status: 'open', priority: 'standard' },
  },
  {
    key: 'openViolations',
    caption: 'Open violations',
    short: 'Violations',
    icon: 'gavel',
    dark: true,
    screen: 'ViolationList',
    filters: { status: 'open' },
  },
];

export const total = (outlets, pick) => outlets.reduce((sum, outlet) => sum + (pick(outlet) ?? 0), 0);
