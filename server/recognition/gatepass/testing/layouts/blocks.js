import { ENGINE, lines, OLD_VIN, row, rows } from './parts.js';

export const BLOCKS = {
  'numbered rows with a column of colons': ({ vin, chassisNo, customerName }) =>
    rows(
      [
        ['1.', 'Name of the Buyer', ':', `Shri ${customerName}`],
        ['2.', 'Vehicle Identification No. (VIN)', ':', vin],
        ['3.', 'Chassis No. (last digits)', ':', chassisNo],
        ['4.', 'Motor No.', ':', ENGINE],
        ['5.', 'Date & Time of Exit', ':', '05/01/2027, 04:35 PM'],
      ],
      [40, 55, 230, 245],
      120,
    ),
  'numbered lines with dashes': ({ vin, chassisNo, customerName }) =>
    lines(
      [
        `1) Customer Name - ${customerName}`,
        `2) VIN - ${vin}`,
        `3) Chassis - ${chassisNo}`,
        '4) Gate-Out - 05.01.27 / 16:35 Hrs',
      ],
      40,
      120,
    ),
  'an exchange panel on the right': ({ vin, chassisNo, customerName }) => [
    ...rows(
      [
        ['Vehicle Sold', 'Vehicle Taken in Exchange'],
        [`VIN: ${vin}`, `VIN: ${OLD_VIN}`],
        [`Chassis: ${chassisNo}`, 'Chassis: 204417'],
      ],
      [40, 320],
      120,
    ),
    ...lines([`Cust. Name: ${customerName}`, 'Out Date/Time: 05-01-2027 16:35:00'], 40, 200),
  ],
  'a customer block and a security block': ({ vin, chassisNo, customerName }) => [
    ...lines(
      [
        'Customer Details',
        `Name: ${customerName}`,
        'Address: 14 Lake Road',
        'Vehicle Details',
        `VIN #: ${vin}`,
        `Chassis #: ${chassisNo}`,
      ],
      40,
      110,
    ),
    ...lines(
      ['For Security Use Only', 'Guard Name: Ram Singh', 'Date Out: 5 Jan 27', 'Time Out: 4:35 PM'],
      330,
      110,
    ),
  ],
  'a table of in and out times': ({ vin, chassisNo, customerName }) => [
    ...lines(
      [`Party Name: ${customerName}`, `VIN/Serial No.: ${vin}`, `Short Chassis: ${chassisNo}`],
      40,
      110,
    ),
    ...rows(
      [
        ['Movement', 'Date', 'Time'],
        ['Gate In', '02/01/2027', '09:10'],
        ['Gate Out', '05/01/2027', '16:35'],
      ],
      [40, 160, 280],
      190,
    ),
  ],
  'right-aligned values far from their labels': ({ vin, chassisNo, customerName }) => [
    ...lines(
      ['CUSTOMER', 'VEHICLE VIN', 'CHASSIS NUMBER', 'ENGINE NUMBER', 'ACTUAL GATE OUT TIME', 'VALID TILL'],
      40,
      120,
    ),
    ...[customerName, vin, chassisNo, ENGINE, '05 JAN 2027 04:35 PM', '06 JAN 2027 06:00 PM'].map(
      (text, line) => [text, 550 - 6 * text.length, 120 + 20 * line],
    ),
  ],
  'an address block and an items table': ({ vin, chassisNo, customerName }) => [
    ...lines(['Ship To:', customerName, '14 Lake Road, Pune 411001'], 40, 110, 14),
    ...lines(['Pass Date: 04/01/2027', 'Gated Out At: 05/01/2027 16:35'], 340, 110, 14),
    ...rows(
      [
        ['#', 'Item', 'HSN', 'VIN No', 'Chassis No', 'Qty'],
        ['1', 'Avira 1.2 VX', '8703', vin, chassisNo, '1'],
      ],
      [40, 60, 160, 220, 380, 480],
      190,
      24,
    ),
  ],
  'an exchange bonus and a delivery time': ({ vin, chassisNo, customerName }) => [
    ...row([`Delivered to ${customerName}`, 'Exchange Bonus: 15,000'], [40, 320], 120),
    ...row([`VIN No. ${vin}`, `Chassis No. ${chassisNo}`], [40, 320], 145),
    ...row(['Delivery Date 05/01/2027', 'Delivery Time 04:35 PM'], [40, 320], 170),
  ],
};
