import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OFFER_TYPES, REGIONS } from '@twinpicks/core';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { CsvAvailabilitySource } from './csv-source';

const folder = mkdtempSync(join(tmpdir(), 'offers-'));
afterAll(() => rmSync(folder, { recursive: true }));
const NOW = new Date('2027-01-06T12:00:00Z');
const HEADER = 'title,region,service,type,checked_at\n';

async function read(content) {
  const path = join(folder, 'offers.csv');
  writeFileSync(path, content);
  const found: unknown[] = [];
  for await (const offer of new CsvAvailabilitySource(path, { now: () => NOW }).read()) {
    found.push(offer);
  }
  return found;
}

it('reads back any offers, whatever the column order, delimiter, quoting and encoding', async () => {
  const offer = fc.record({
    title: fc.constantFrom('movie:1', 'tt0137523'),
    region: fc.constantFrom(...REGIONS),
    service: fc.stringMatching(/^[A-Z][a-zé,;"+]{0,8}$/),
    type: fc.constantFrom(...OFFER_TYPES),
    checkedAt: fc.date({ min: new Date('2020-01-01'), max: NOW, noInvalidDate: true }),
  });
  const names = ['title', 'region', 'service', 'type', 'checkedAt', 'note'];
  const layout = fc.record({
    columns: fc.shuffledSubarray(names, { minLength: names.length }),
    delimiter: fc.constantFrom(',', ';', '\t'),
    record_delimiter: fc.constantFrom('\n', '\r\n'),
    quoted: fc.boolean(),
  });
  const encoding = fc.constantFrom<BufferEncoding>('utf8', 'utf16le');
  const cast = { date: date => date.toISOString() };
  await fc.assert(
    fc.asyncProperty(fc.array(offer), layout, encoding, async (offers, options, encodedAs) => {
      const text = stringify(offers, { ...options, header: true, cast });
      expect(await read(Buffer.from(`\uFEFF${text}`, encodedAs))).toEqual(offers);
    }),
    { seed: 1, numRuns: 60 },
  );
});

it('passes over a caption, empty rows and other countries, and prefers an id to a name', async () => {
  const text = `Offers\n\nTitle,IMDb ID,Country,Provider,Type,Checked At\n,,,,,
Heat,tt0113277,DE,WOW,stream,2027-01-05\nHeat, tt0113277 ,gb, NOW ,Rent,2027-01-05\n`;
  expect(await read(text)).toMatchObject([
    { title: 'tt0113277', region: 'UK', service: 'NOW', type: 'rent' },
  ]);
});

it.each([
  ['2027-01-05', '2027-01-05T00:00:00Z'],
  ['2027-01-05 22:10', '2027-01-05T22:10:00Z'],
  ['2027-01-05 22:10:05.25+00', '2027-01-05T22:10:05.250Z'],
  ['2027-01-05T22:10:05-0500', '2027-01-06T03:10:05Z'],
  ['2027-01-05 22:10:05 UTC', '2027-01-05T22:10:05Z'],
])('takes %s as %s', async (text, time) => {
  expect(await read(`${HEADER}tv:1,UK,NOW,buy,${text}`)).toMatchObject([
    { checkedAt: new Date(time) },
  ]);
});

it.each([
  ['tv:1,UK,NOW,buy,01/02/2026', 'checked_at is "01/02/2026"; write it as'],
  ['tv:1,UK,NOW,buy,2026-02-30', 'checked_at is "2026-02-30"'],
  ['tv:1,UK,NOW,buy,2072-01-05', 'checked_at is "2072-01-05"; that is in the future'],
  ['tv:1,UK,NOW,buy', 'checked_at is ""'],
  ['tv:1,England,NOW,buy,2027-01-05', 'region is "England"'],
  ['tv:1,UK,-,buy,2027-01-05', 'service is "-"'],
  ['tv:1,UK,Cinéma,buy,2027-01-05', 'service is "Cin\uFFFDma"; save the file as UTF-8'],
])('refuses the row %s, naming its line and value', async (row, reason) => {
  await expect(read(Buffer.from(HEADER + row, 'latin1'))).rejects.toThrow(`line 2: ${reason}`);
});
