import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import type { DemoTagName } from './people.ts';

export interface DemoDocument {
  title: string;
  directoryName: string;
  dayOffset: number;
  tagNames?: DemoTagName[];
  isEmployeesOnly?: boolean;
  format: 'pdf' | 'csv' | 'txt';
  /** A heading and its paragraph, or the cells of a CSV row. */
  rows: string[][];
}

export const DEMO_DOCUMENTS: DemoDocument[] = [
  {
    title: 'Forklift manual',
    directoryName: 'Manuals',
    dayOffset: -0.2,
    tagNames: ['Logistics', 'Manager'],
    format: 'pdf',
    rows: [
      [
        'Before each shift',
        'Check the tyres, forks, horn, lights and brakes. Report any fault to your lead.',
      ],
      ['Driving', 'Keep the forks 15 cm above the floor. Sound the horn at every crossing.'],
      ['Lifting', 'Read the load chart first. Never lift a load above a person.'],
      ['Parking', 'Lower the forks, apply the brake, take the key and connect the charger.'],
    ],
  },
  {
    title: 'Shift plan, next week',
    directoryName: 'Schedules',
    dayOffset: -1,
    tagNames: ['Region South'],
    format: 'csv',
    rows: [
      ['Name', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'],
      ['Sam Ito', 'Early', 'Early', 'Late', 'Late', 'Off'],
      ['Tomas Kerr', 'Late', 'Late', 'Off', 'Early', 'Early'],
      ['Jamal Wright', 'Off', 'Early', 'Early', 'Late', 'Late'],
    ],
  },
  {
    title: 'Expense guide',
    directoryName: 'HR policies',
    dayOffset: -3,
    isEmployeesOnly: true,
    format: 'pdf',
    rows: [
      ['What we cover', 'Travel, meals and lodging on company business, within the daily allowance.'],
      ['How to claim', 'Send your receipts to Finance within 30 days. We pay with your next salary.'],
    ],
  },
  {
    title: 'Emergency contacts',
    directoryName: 'Safety',
    dayOffset: -6,
    format: 'txt',
    rows: [
      ['Site security', '+1 202 555 0170, day and night'],
      ['Roadside assistance', '+1 202 555 0171'],
    ],
  },
  {
    title: 'Handheld scanner quick start',
    directoryName: 'Manuals',
    dayOffset: -9,
    format: 'pdf',
    rows: [
      ['Signing in', 'Scan your badge and choose your zone.'],
      ['Picking', 'Scan the location first, then the parcel. Two beeps mean a wrong item.'],
    ],
  },
  {
    title: 'Electric truck charging guide',
    directoryName: 'Manuals',
    dayOffset: -15,
    tagNames: ['Driver', 'Green fleet', 'Manager'],
    format: 'pdf',
    rows: [
      ['At the depot', 'Connect the truck after every route, even above 50%.'],
      ['On the road', 'Use the fleet card at any partner station and stop at 80%.'],
    ],
  },
  {
    title: 'Evacuation plan',
    directoryName: 'Safety',
    dayOffset: -20,
    format: 'pdf',
    rows: [
      ['When the alarm sounds', 'Stop your machine and leave by the nearest exit. Do not use the lifts.'],
      ['At the assembly point', 'Report to your fire warden and wait for the all-clear.'],
    ],
  },
  {
    title: 'Holiday and leave policy',
    directoryName: 'HR policies',
    dayOffset: -34,
    isEmployeesOnly: true,
    format: 'pdf',
    rows: [
      ['Annual leave', 'Everyone has 25 days a year. Up to five days carry over until the end of March.'],
      ['Sick leave', 'Call your lead before your shift. From the fourth day we need a medical note.'],
    ],
  },
  {
    title: 'Code of conduct',
    directoryName: 'HR policies',
    dayOffset: -60,
    format: 'pdf',
    rows: [
      ['Respect', 'We treat colleagues, partners and customers fairly and with courtesy.'],
      ['Speaking up', 'Tell your manager or the People team about any concern, in confidence.'],
    ],
  },
  {
    title: 'North price list',
    directoryName: 'Sales',
    dayOffset: -4,
    tagNames: ['Region North'],
    format: 'csv',
    rows: [
      ['Service', 'Up to 5 kg', 'Up to 30 kg'],
      ['Next day', '8.90', '17.50'],
      ['Same day', '14.00', '29.00'],
    ],
  },
];

function renderPdf({ title, rows }: DemoDocument): Promise<Buffer> {
  const pdf = new PdfDocument({ size: 'A4', margin: 56, info: { Title: title } });
  pdf.rect(0, 0, pdf.page.width, 150).fill('#5865F2');
  pdf.fillColor('#FFFFFF').font('Helvetica').fontSize(12).text('Harborline Logistics', 56, 56);
  pdf.font('Helvetica-Bold').fontSize(28).text(title, 56, 80);
  pdf.y = 190;
  for (const [heading = '', paragraph = ''] of rows) {
    pdf.fillColor('#4752C4').font('Helvetica-Bold').fontSize(16).text(heading).moveDown(0.3);
    pdf.fillColor('#0F172A').font('Helvetica').fontSize(12).text(paragraph).moveDown(1.5);
  }
  pdf.end();
  return buffer(pdf);
}

export async function renderDocument(document: DemoDocument): Promise<{ mimeType: string; bytes: Buffer }> {
  const joinRows = (separator: string) =>
    Buffer.from(document.rows.map((cells) => `${cells.join(separator)}\n`).join(''));
  switch (document.format) {
    case 'pdf':
      return { mimeType: 'application/pdf', bytes: await renderPdf(document) };
    case 'csv':
      return { mimeType: 'text/csv', bytes: joinRows(',') };
    case 'txt':
      return { mimeType: 'text/plain', bytes: joinRows(': ') };
  }
}
