import type { HistoryKind } from '@/lib/db/historyEntries';
import { deleteVehicle, updateVehicle } from '@/lib/db/vehicles';
import {
  listExportFormats,
  openExport,
  prepareExport,
  type ExportFormat,
} from '@/lib/documents/exportEntry';
import { createLocalizer } from '@/lib/i18n/localizer';
import type { Language } from '@/lib/i18n/messageTypes';
import { getRegionalUnits } from '@/lib/units/regionalUnits';

import { FakeFileService } from '../../dev/standIns/fakeFileService';
import { FakeMailService } from '../../dev/standIns/fakeMailService';
import { applyUsedCarCondition } from '../simulator/usedCarConditions';
import { prepareCoding, type CodingFixture } from '../support/codingFixture';
import { prepareDiagnosis } from '../support/diagnosisFixture';
import {
  getLatestEntry,
  HISTORY_KINDS,
  recordHistory,
  recordScan,
} from '../support/historyFixture';

interface ExportOptions {
  fixture?: Pick<CodingFixture, 'clock' | 'database' | 'vehicle'>;
  nickname?: string;
  language?: Language;
  regionCode?: string;
  hasMailApp?: boolean;
}

let golf: CodingFixture;

beforeAll(async () => {
  golf = await recordHistory();
});

/** Exports the latest entry of `kind`, and returns what the mail app or share sheet received. */
async function exportEntry(kind: HistoryKind, format: ExportFormat, options: ExportOptions = {}) {
  const { fixture = golf, nickname = 'Daily Golf', language = 'en', regionCode = 'PL' } = options;
  const { clock, database, vehicle } = fixture;
  const services = { database, files: new FakeFileService(), mail: new FakeMailService() };
  const localizer = createLocalizer({ language, units: getRegionalUnits(regionCode), clock });
  services.mail.hasMailApp = options.hasMailApp ?? true;
  await updateVehicle(database, vehicle.id, { ...vehicle, nickname });

  const entry = await getLatestEntry(fixture, kind);
  await openExport(services, await prepareExport(services, localizer, entry.id, format));
  return { draft: services.mail.drafts[0], file: services.files.sharedFiles[0] };
}

describe('the text of an entry', () => {
  const EXPECTED_LINES: Record<HistoryKind, RegExp> = {
    scan: /^- P0401\b.* \[Active\]$/m,
    write: /^- Lap timer: Off → On$/m,
    procedure: /^- .*inspection.*: [\d,]+\skm → 0\skm$/im,
    snapshot: /^- Coolant.*: \d+\s°C$/m,
    usedCarCheck: /^- Dashboard: 84,244\skm$/m,
  };

  test.each(HISTORY_KINDS)('holds the stored result of a %s', async (kind) => {
    const { draft } = await exportEntry(kind, 'mail');
    expect(draft?.body).toMatch(EXPECTED_LINES[kind]);
  });

  test.each(HISTORY_KINDS)('has no missing message or value for a %s in Polish', async (kind) => {
    const { draft } = await exportEntry(kind, 'mail', { language: 'pl' });
    expect(draft?.body).not.toMatch(/\[missing|undefined|null|NaN/);
  });

  test('identifies the vehicle', async () => {
    const { draft } = await exportEntry('scan', 'mail');
    expect(draft?.body).toContain(
      'Daily Golf\nVehicle: Volkswagen Golf · 2018\nVIN: WVWZZZAUZJW123456\n',
    );
  });

  test('is in the language at the time of export', async () => {
    const { draft } = await exportEntry('scan', 'mail', { language: 'pl' });
    expect(draft?.body).toMatch(/^Pełny skan\n\d+ sty 2027/);
  });

  test('is in the units at the time of export', async () => {
    const { draft } = await exportEntry('snapshot', 'mail', { regionCode: 'US' });
    expect(draft?.body).toMatch(/: 52,347\smi$/m);
  });

  test('does not present a failed write as a change', async () => {
    const fixture = await prepareCoding();
    fixture.car.getEcu('cluster').discardsWrites = true;
    await fixture.runWrite('vagMqb.cluster.lapTimer', 'on');
    const { draft } = await exportEntry('write', 'mail', { fixture });
    expect(draft?.body).toContain('Intended change\n- Lap timer: Off → On');
  });

  test('says in its summary that faults were cleared', async () => {
    const fixture = await prepareDiagnosis();
    const scan = await fixture.runScan();
    await fixture.clock.advanceTime(1);
    await fixture.runClear(scan, ['7E0']);
    const { draft } = await exportEntry('scan', 'mail', { fixture });
    expect(draft?.body).toContain('2 faults were cleared');
  });

  test('does not list a silent module among those without faults', async () => {
    const fixture = await prepareCoding();
    fixture.car.getEcu('airbag').isSilent = true;
    await recordScan(fixture);
    const { draft } = await exportEntry('scan', 'mail', { fixture });
    expect(draft?.body.match(/^- Airbag.*/gm)).toEqual([expect.stringContaining('[No response]')]);
  });
});

describe('the destination', () => {
  test('a mail draft has no recipient and needs no file', async () => {
    expect(await exportEntry('scan', 'mail')).toMatchObject({
      draft: { recipients: [], attachmentUris: [] },
      file: undefined,
    });
  });

  test('without a mail app, the share sheet gets the same text', async () => {
    const { draft } = await exportEntry('scan', 'mail');
    const { file } = await exportEntry('scan', 'mail', { hasMailApp: false });
    expect(file).toMatchObject({ mimeType: 'text/plain', content: draft?.body });
  });

  test('only scans and checks offer a PDF', () => {
    const pdfKinds = HISTORY_KINDS.filter((kind) => listExportFormats(kind).includes('pdf'));
    expect(pdfKinds.sort()).toEqual(['scan', 'usedCarCheck']);
  });
});

test('the PDF of a check draws each mileage relative to the highest', async () => {
  const fixture = await recordHistory({
    prepareCar: (simulatedCar) => applyUsedCarCondition(simulatedCar, 'rollback'),
  });
  const { file } = await exportEntry('usedCarCheck', 'pdf', { fixture });
  expect(file?.content).toContain('<div class="bar accent"><div style="width: 55.0%">');
  expect(file?.content).toContain('<div class="bar danger"><div style="width: 100.0%">');
});

test('the entry of a deleted vehicle is rejected and leaves no file', async () => {
  const fixture = await prepareCoding();
  await recordScan(fixture);
  const { clock, database, vehicle } = fixture;
  const entry = await getLatestEntry(fixture, 'scan');
  const services = { database, files: new FakeFileService(), mail: new FakeMailService() };
  const localizer = createLocalizer({ language: 'en', units: getRegionalUnits(null), clock });
  await deleteVehicle(database, vehicle.id);

  await expect(prepareExport(services, localizer, entry.id, 'pdf')).rejects.toThrow(entry.id);
  expect(services.files.contentsByUri.size).toBe(0);
});

describe('a nickname', () => {
  const nickname = '<b>&"';

  test('is unchanged in the text', async () => {
    const { draft } = await exportEntry('scan', 'mail', { nickname });
    expect(draft?.body).toContain('\n<b>&"\n');
  });

  test('is unchanged in the subject', async () => {
    const { draft } = await exportEntry('scan', 'mail', { nickname });
    expect(draft?.subject).toContain('Full scan · <b>&" · ');
  });

  test('cannot add a line to the subject', async () => {
    const { draft } = await exportEntry('scan', 'mail', { nickname: 'Daily\r\nGolf' });
    expect(draft?.subject).toContain('Full scan · Daily Golf · ');
  });

  test('is escaped in HTML', async () => {
    const { file } = await exportEntry('scan', 'pdf', { nickname });
    expect(file?.content).toContain('>&lt;b&gt;&amp;&quot;<');
    expect(file?.content).not.toContain('<b>');
  });

  test.each([
    [nickname, 'full-scan-b'],
    ['../Żółta Škoda', 'full-scan-zolta-skoda'],
    ['🚗', 'full-scan'],
    ['x'.repeat(300), `full-scan-${'x'.repeat(40)}`],
  ])('gives a safe file name in the directory of the vehicle (%#)', async (name, expectedName) => {
    const { file } = await exportEntry('scan', 'pdf', { nickname: name });
    expect(file?.uri.replace(/-2027-01-\d\d-\d{6}/, '')).toBe(
      `memory://vehicle-1/${expectedName}.pdf`,
    );
  });
});
