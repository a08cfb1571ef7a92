/** Home's five counts, and the filtered list behind each. */
export const counts = [
  {
    key: 'dsrsPendingReview',
    caption: 'DSRs pending review',
    short: 'DSRs',
    icon: 'description',
    screen: 'DsrList',
    filters: { status: 'pending_review' },
  },
  {
    key: 'unmatchedGatePasses',
    caption: 'Unmatched gate passes',
    short: 'Gate passes',
    icon: 'link-off',
    dark: true,
    screen: 'GatePassList',
    filters: { matchStatus: 'unmatched' },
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
    key: 'priorityObservations',
    caption: 'Priority observations',
    short: 'Priority',
    icon: 'priority-high',
    screen: 'ObservationList',
    filters: { status: 'open', priority: 'priority' },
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
