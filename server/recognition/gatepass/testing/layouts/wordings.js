import { ENGINE, lines, list, OLD_VIN, rows } from './parts.js';

export const WORDINGS = {
  'a sentence that wraps after each label': ({ vin, chassisNo, customerName }) =>
    lines(
      [
        `This is to certify that the vehicle Avira VX bearing VIN`,
        `${vin}, chassis number ${chassisNo} and engine number`,
        `${ENGINE} has been handed over to ${customerName} on`,
        `05/01/2027 at 04:35 PM in good condition.`,
      ],
      40,
      120,
      15,
    ),
  'a note to the guard': ({ vin, chassisNo, customerName }) =>
    lines(
      [
        `Please permit Mr. ${customerName} to take out the following vehicle.`,
        `VIN ${vin} Chassis ${chassisNo}`,
        `The vehicle left the premises on 05-01-2027 at 16:35 hrs.`,
      ],
      40,
      120,
      15,
    ),
  'labels in two languages': ({ vin, chassisNo, customerName }) =>
    rows(
      [
        ['Grahak ka Naam / Customer', customerName],
        ['Vahan VIN Sankhya', vin],
        ['Chassis Sankhya', chassisNo],
        ['Nikas Samay / Exit Time', '05/01/2027 16:35'],
      ],
      [40, 220],
      120,
    ),
  'labels with notes in brackets': ({ vin, chassisNo, customerName }) =>
    rows(
      [
        ['Registered Owner', customerName],
        ['VIN (17 characters)', vin],
        ['Chassis No (as per RC)', chassisNo],
        ['Actual Out Time (24 hr)', '05/01/2027 16:35'],
      ],
      [40, 220],
      120,
    ),
  'captions under their values': ({ vin, chassisNo, customerName }) => [
    ...rows(
      [
        [customerName, vin],
        ['Customer name', 'VIN'],
      ],
      [40, 300],
      120,
      13,
    ),
    ...rows(
      [
        [chassisNo, ENGINE],
        ['Chassis no', 'Engine no'],
      ],
      [40, 300],
      155,
      13,
    ),
    ...rows(
      [
        ['05/01/2027 16:35', 'Avira'],
        ['Gate out', 'Model'],
      ],
      [40, 300],
      190,
      13,
    ),
  ],
  'a table drawn in characters': ({ vin, chassisNo, customerName }) =>
    list(
      `| Customer | ${customerName} |`,
      `| VIN | ${vin} | Engine | ${ENGINE} |`,
      `| Chassis | ${chassisNo} |`,
      `| Out | 05-JAN-27 16:35 |`,
    ),
  'a vehicle ID and a check-out': ({ vin, chassisNo, customerName }) =>
    list(
      `Released to: ${customerName}`,
      `Vehicle ID No: ${vin}`,
      `Body/Chassis: ${chassisNo}`,
      `Checked out: 05 Jan 2027 16:35`,
    ),
  'a serial number and a handover': ({ vin, chassisNo, customerName }) =>
    rows(
      [
        ['Guest Name', customerName],
        ['Vehicle Serial No', vin],
        ['Chassis Code', chassisNo],
        ['Handover Date & Time', '05/01/2027 16:35'],
        ['Invoice Date', '02/01/2027'],
      ],
      [40, 220],
      120,
    ),
  'the trade-in and the new car, a line each': ({ vin, chassisNo, customerName }) =>
    list(
      `Customer: ${customerName}`,
      `Part exchange: Zelo 2014, VIN ${OLD_VIN}`,
      `Vehicle: Avira VX, VIN ${vin}, Chassis ${chassisNo}`,
      `Left at 16:35 on 05/01/2027`,
    ),
  'a pre-owned car above the new one': ({ vin, chassisNo, customerName }) =>
    rows(
      [
        ['Name of Customer / Firm', customerName],
        ['Pre-owned car VIN', OLD_VIN],
        ['VIN', vin],
        ['Chassis No', chassisNo],
        ['Outgoing Date/Time', '05/01/2027 16:35'],
      ],
      [40, 220],
      120,
    ),
  'two VINs told apart by long labels': ({ vin, chassisNo, customerName }) =>
    rows(
      [
        ['Customer Full Name', customerName],
        ['VIN of car taken in exchange', OLD_VIN],
        ['VIN of car being delivered', vin],
        ['Chassis No', chassisNo],
        ['Vehicle moved out at', '05/01/2027 16:35'],
      ],
      [40, 220],
      120,
    ),
  'values joined to their labels': ({ vin, chassisNo, customerName }) =>
    list(
      `Mr./Mrs./Ms.: ${customerName}`,
      `VIN-${vin}`,
      `Chassis No.-${chassisNo}`,
      `Date 05-01-2027     Out-time 4:35PM`,
    ),
  'a planned and an actual gate-out': ({ vin, chassisNo, customerName }) =>
    rows(
      [
        ['Customer Type', 'Individual', 'Customer', customerName],
        ['VIN', vin, 'Chassis', chassisNo],
        ['Planned Gate Out', '05/01/2027 11:00', 'Gate Out', '05/01/2027 16:35'],
      ],
      [40, 140, 310, 400],
      120,
    ),
  "the customer's acknowledgement": ({ vin, chassisNo, customerName }) =>
    list(
      'Customer Acknowledgement',
      `I, ${customerName}, have received the vehicle below.`,
      `VIN: ${vin}`,
      `Chassis: ${chassisNo}`,
      `Gate Out: Tuesday, 05 January 2027, 16:35`,
    ),
  'terms that speak of leaving': ({ vin, chassisNo, customerName }) =>
    list(
      'VEHICLE OUT PASS',
      'Printed 06/01/2027 10:00',
      `Booked by: ${customerName}`,
      `VIN: ${vin}`,
      `Chassis: ${chassisNo}`,
      `Date & Time: 05/01/2027 16:35`,
      'Customer must check the vehicle before leaving.',
      'Valid for exit on the date of issue only.',
    ),
  'letter-spaced labels': ({ vin, chassisNo, customerName }) => [
    ...lines(['C U S T O M E R', customerName], 40, 110, 14),
    ...lines(['V I N', [...vin].join(' ')], 40, 150, 14),
    ...lines(['C H A S S I S', chassisNo], 40, 190, 14),
    ...lines(['G A T E  O U T', '05 Jan 2027 · 16:35'], 40, 230, 14),
  ],
  'a letterhead that speaks of old things and exchanges': ({ vin, chassisNo, customerName }) =>
    list(
      '14 Old Madras Road, near Telephone Exchange, Bengaluru',
      `Customer: ${customerName}`,
      `VIN: ${vin}`,
      `Chassis: ${chassisNo}`,
      `Gate Out: 05/01/2027 16:35`,
    ),
};
