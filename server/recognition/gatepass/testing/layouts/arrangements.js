import { ENGINE, lines, OLD_VIN, row, rows } from './parts.js';

export const ARRANGEMENTS = {
  'values before labels, the VIN in three pieces beside an engine number': ({
    vin,
    chassisNo,
    customerName,
  }) => [
    ...row([vin.slice(9), ENGINE, vin.slice(0, 3), vin.slice(3, 9)], [205, 400, 110, 148], 120),
    ...rows([[chassisNo], [customerName], ['5/1/27 4.35 p.m.']], [110], 140),
    ...lines(['V.I.N.', 'Frame No.', 'Buyer', 'Time Out'], 40, 120),
    ['Engine No.', 330, 120],
  ],
  'labels above their values': ({ vin, chassisNo, customerName }) => [
    ...rows(
      [
        ['Sold To', 'Sales Executive', 'Exit Date'],
        [`Smt. ${customerName}`, 'Vikram Rao', '5th January, 2027'],
      ],
      [40, 230, 420],
      110,
      15,
    ),
    ...rows(
      [
        ['Engine No.', 'Vehicle Identification Number', 'Exit Time'],
        [ENGINE, vin, '1635 hrs'],
      ],
      [40, 230, 420],
      160,
      15,
    ),
    ...lines(['Chassis #', chassisNo], 40, 210, 15),
  ],
  'a table with wrapped and unknown headings': ({ vin, chassisNo, customerName }) => [
    ...rows([['Sr.', 'Customer', 'Trim', 'VIN', 'Chassis', 'Gate Out']], [30, 60, 170, 220, 360, 450], 120),
    ...row(['Name', 'Number', 'Date & Time'], [60, 360, 450], 132),
    ...row(['1', customerName, 'Alpha', vin, chassisNo, '05-Jan-2027'], [30, 60, 170, 220, 360, 450], 155),
    ['04:35 PM', 450, 168],
  ],
  'the trade-in first, under the same labels': ({ vin, chassisNo, customerName }) => [
    ...lines(
      [
        `Purchaser's Name :- ${customerName} W/o Sunil Joshi`,
        'Trade-in Vehicle',
        `VIN : ${OLD_VIN}`,
        'Chassis No : 204417',
      ],
      40,
      110,
    ),
    ...lines(
      [
        'New Vehicle Details',
        `VIN : ${vin}`,
        `Chassis No : ${chassisNo}`,
        'Out Date : 2027-01-05',
        'Out Time : 16:35',
      ],
      40,
      210,
    ),
  ],
  'old and new cars in columns': ({ vin, chassisNo, customerName }) => [
    ...rows(
      [
        ['Particulars', 'Old Vehicle', 'New Vehicle'],
        ['VIN', OLD_VIN, vin],
        ['Engine No', 'G4LA771203', ENGINE],
      ],
      [40, 150, 350],
      110,
    ),
    ...lines(
      [
        `Chassis No. of new vehicle: ${chassisNo}`,
        `Client: ${customerName} (9822012345)`,
        'Dispatched on: Tue, Jan 5, 2027 at 4:35 pm',
      ],
      40,
      200,
    ),
  ],
  'old and new cars in rows': ({ vin, chassisNo, customerName }) => [
    ...lines(
      [`Delivered To: ${customerName}`, 'Gate In: 02.01.2027 09:10', 'Gate Out: 05.01.2027 16:35'],
      40,
      100,
    ),
    ...rows(
      [
        ['Type', 'Chassis No', 'VIN'],
        ['Exchange', '204417', OLD_VIN],
        ['New', chassisNo, vin],
      ],
      [40, 150, 300],
      180,
    ),
  ],
  'a letter': ({ vin, chassisNo, customerName }) =>
    lines(
      [
        'Please allow the vehicle described below to pass the gate.',
        `It bears VIN ${vin} and Engine No. ${ENGINE},`,
        `with Chassis No. ${chassisNo} and is sold to Mrs. ${customerName} against our invoice.`,
        'Released on 5 Jan 2027 at 16:35.',
      ],
      40,
      120,
      16,
    ),
  'several pairs on a line, with a plain date': ({ vin, chassisNo, customerName }) => [
    ...lines(
      [
        'Gate Pass No: 4471 Date: 05/01/2027 Time: 04:35 PM',
        'Invoice No: MH27V100045512345 Date: 02/01/2027',
        `Name: ${customerName} Father's Name: Mohan Joshi`,
        `Engine/Chassis No: ${ENGINE} / ${chassisNo}`,
        `Exchange: No`,
        `VIN No: ${vin} Colour: Red`,
        'Printed on: 06/01/2027 10:00',
      ],
      40,
      110,
    ),
  ],
  'a box for each character': ({ vin, chassisNo, customerName }) => [
    ...lines(['VIN', 'Chassis No.', 'Owner Name', 'Date of Delivery', 'Time Out'], 40, 120, 26),
    ...[...vin].map((character, place) => [character, 150 + place * 20, 120]),
    ...lines(
      [`........ ${chassisNo} ........`, `____ ${customerName} ____`, '5 . 1 . 2027', '16.35'],
      150,
      146,
      26,
    ),
  ],
  'a VIN wrapped in a narrow cell': ({ vin, chassisNo, customerName }) => [
    ...rows(
      [
        ['Model', 'VIN', 'Engine No', 'Ch. No.'],
        ['Avira VX', vin.slice(0, 11), 'K12N4857', chassisNo],
      ],
      [40, 130, 250, 360],
      120,
    ),
    [vin.slice(11), 130, 152],
    ...rows(
      [
        ['Customer ID', 'C100234'],
        ['Bill To', customerName],
        ['Vehicle Out', '2027-01-05T16:35:00+05:30'],
      ],
      [40, 160],
      200,
    ),
  ],
};
