/** Answers every file alike, for screen tests. The NDC count is doubtful so that one field shows yellow. */
export const fixedReader = {
  readDsr: async () => ({
    dmsBookings: 3,
    cashTally: 125000,
    deliveries: 5,
    ndcCount: 2,
    confidence: 0.6,
    reportDate: null,
    fields: {
      dmsBookings: { confidence: 0.95, box: [0.55, 0.3, 0.8, 0.35] },
      cashTally: { confidence: 0.95, box: [0.55, 0.4, 0.8, 0.45] },
      deliveries: { confidence: 0.95, box: [0.55, 0.5, 0.8, 0.55] },
      ndcCount: { confidence: 0.6, box: [0.55, 0.6, 0.8, 0.65] },
      reportDate: { confidence: 0, box: null },
    },
    warnings: [],
    rotation: 0,
  }),
  readGatePass: async () => ({
    vin: 'MA3EWDE1S00123456',
    chassisNo: '123456',
    gateOutAt: '2026-01-05T10:30:00.000Z',
    customerName: 'Sample Customer',
  }),
  close: async () => {},
};
