// Layouts kept only for measuring. Once one is used to mend the reader, move it among the reader's test layouts.
import {
  ENGINE,
  lines,
  list,
  OLD_VIN,
  row,
  rows,
} from '../../server/recognition/gatepass/testing/layouts/parts.js';

export const HELD_OUT = {
  'a delivery challan': ({ vin, chassisNo, customerName }) => [
    ...rows(
      [
        ['Challan No.', 'DC/2627/0412', 'Challan Date', '04-Jan-2027'],
        ['Consignee', customerName, 'Hypothecation', 'Deccan Bank'],
        ['Despatch Date', '05-Jan-2027', 'Despatch Time', '16:35'],
      ],
      [40, 130, 310, 410],
      110,
    ),
    ...rows(
      [
        ['Description of Goods', 'VIN Number', 'Frame Number', 'Engine Number'],
        ['Avira 1.2 VX', vin, chassisNo, 'K12N4857192'],
      ],
      [40, 170, 330, 440],
      200,
    ),
  ],
  'a narrow slip': ({ vin, chassisNo, customerName }) =>
    lines(
      [
        'Slip 00871',
        `CUST: ${customerName}`,
        'MODEL: AVIRA VX',
        `ENG: ${ENGINE}`,
        `CHS: ${chassisNo}`,
        `VIN: ${vin}`,
        'OUT: 05JAN27 16:35',
        'THANK YOU',
      ],
      210,
      110,
      14,
    ),
  'cards in three columns': ({ vin, chassisNo, customerName }) => [
    ...rows(
      [
        ['PURCHASER', 'RELATIONSHIP MANAGER', 'DEPARTURE'],
        [customerName, 'Vikram Rao', 'Jan 5, 2027 4:35 PM'],
      ],
      [40, 220, 410],
      120,
      16,
    ),
    ...rows(
      [
        ['VEH. IDENTIFICATION NO.', 'MOTOR SERIAL', 'CHASSIS REF.'],
        [vin, ENGINE, chassisNo],
      ],
      [40, 220, 410],
      175,
      16,
    ),
  ],
  'two copies side by side': ({ vin, chassisNo, customerName }) =>
    ['Office Copy', 'Security Copy'].flatMap((copy, place) =>
      lines(
        [
          copy,
          `Name of Owner: ${customerName}`,
          `VIN Code: ${vin}`,
          `Chassis Sr. No.: ${chassisNo}`,
          'Date of Exit: 05.01.2027',
          'Time of Exit: 04.35 PM',
        ],
        40 + 280 * place,
        110,
      ),
    ),
  'an authority to release': ({ vin, chassisNo, customerName }) =>
    list(
      `Security is authorised to release one Avira VX to Ms. ${customerName},`,
      `having VIN ${vin} (chassis ${chassisNo}, engine ${ENGINE}).`,
      'All dues were cleared on 04/01/2027.',
      'Time of release: 05/01/2027 16:35',
    ),
  'lettered sections with the buy-back last': ({ vin, chassisNo, customerName }) => [
    ...lines(['A. Buyer Information', `Full Name: ${customerName}`, 'B. Vehicle Information'], 40, 105),
    ...row([`VIN: ${vin}`, `Chassis: ${chassisNo}`], [40, 320], 165),
    ['C. Buy-back Vehicle', 40, 195],
    ...row([`VIN: ${OLD_VIN}`, 'Chassis: 204417'], [40, 320], 215),
    ...lines(['D. Gate Record', 'Vehicle Out Time: 05-01-2027 04:35 PM'], 40, 245),
  ],
  'a checklist beside the vehicle': ({ vin, chassisNo, customerName }) =>
    rows(
      [
        ["Customer's Name", customerName, 'Tool kit', 'Yes'],
        ['V.I.N. No.', vin, 'Spare wheel', 'Yes'],
        ['Chasis No.', chassisNo, "Owner's manual", 'Yes'],
        ['Eng. No.', ENGINE, 'Keys', '2'],
        ['Outward Date', '05/01/27', 'Fuel', '5 L'],
        ['Outward Time', '4:35 pm', 'Mats', 'No'],
      ],
      [40, 150, 360, 480],
      115,
    ),
  'a register row': ({ vin, chassisNo, customerName }) =>
    rows(
      [
        ['Out Date', 'Out Time', 'Party', 'VIN', 'Chassis No.'],
        ['05/01/2027', '16:35', customerName, vin, chassisNo],
      ],
      [35, 115, 185, 320, 480],
      130,
      24,
    ),
  'labels aligned to the right': ({ vin, chassisNo, customerName }) =>
    [
      ['Issued To', customerName],
      ['Issued By', 'Vikram Rao'],
      ['Trade-in Chassis No.', OLD_VIN],
      ['Full VIN', vin],
      ['Chassis No.', chassisNo],
      ['Gate-out Date/Time', '2027/01/05 16:35'],
    ].flatMap(([label, value], line) =>
      row([`${label} :`, value], [230 - 5.5 * label.length, 255], 115 + 22 * line),
    ),
  'a VIN in groups': ({ vin, chassisNo, customerName }) =>
    list(
      `Billed To: Mr ${customerName}`,
      'Booking Date: 12/12/2026 11:20',
      `VIN: ${vin.slice(0, 3)} ${vin.slice(3, 9)} ${vin.slice(9)}`,
      `Chassis Number: ${chassisNo}`,
      'Left Showroom At: 5 January 2027, 4:35 PM',
    ),
  'a form filled in on dotted lines': ({ vin, chassisNo, customerName }) =>
    list(
      `Name of Purchaser ...... ${customerName} ......`,
      `VIN ...... ${vin} ...... Colour ...... Red ......`,
      `Chassis No ...... ${chassisNo} ...... Key No ...... 48213`,
      'Date ...... 05/01/2027 ...... Time Out ...... 16:35',
    ),
  'a history of events': ({ vin, chassisNo, customerName }) => [
    ...list(`Client Name: ${customerName}`, `Unit VIN: ${vin}`, `Unit Chassis: ${chassisNo}`),
    ...rows(
      [
        ['Invoiced', '02 Jan 2027 12:10'],
        ['PDI completed', '04 Jan 2027 15:00'],
        ['Pass issued', '05 Jan 2027 15:50'],
        ['Exited gate', '05 Jan 2027 16:35'],
      ],
      [40, 180],
      200,
    ),
  ],
};
