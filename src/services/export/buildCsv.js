import Papa from 'papaparse';
import { getDayKey } from '../../utils/calendar';
import mapChunks from './mapChunks';

const LINE_BREAK = '\r\n';
const NEGATIVE_NUMBER_PATTERN = /^-\d+([.,]\d+)?$/;
// papaparse's default pattern misses multi-line text, and would escape negative figures.
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r\n]/;
// These regions separate lists with a semicolon despite their decimal point.
const SEMICOLON_REGION_PATTERN = /-(CH|LI)\b/;

function getCsvDialect(languageTag) {
  const hasDecimalComma = new Intl.NumberFormat(languageTag)
    .format(1.5)
    .includes(',');
  return {
    decimalMark: hasDecimalComma ? ',' : '.',
    delimiter:
      hasDecimalComma || SEMICOLON_REGION_PATTERN.test(languageTag) ? ';' : ',',
  };
}

function formatCell(value, { type, fractionDigits }, decimalMark) {
  if (value === null) {
    return null;
  }
  if (type === 'number') {
    return String(Number(value.toFixed(fractionDigits))).replace(
      '.',
      decimalMark,
    );
  }
  if (type === 'time') {
    return `${getDayKey(value)} ${new Date(value).toTimeString().slice(0, 8)}`;
  }
  // FORMULA_PATTERN cannot tell such text from a figure.
  return NEGATIVE_NUMBER_PATTERN.test(value) ? `'${value}` : value;
}

/**
 * Resolves with CSV text for a spreadsheet in the locale `languageTag`. Each column is
 * `{ header, type, fractionDigits, getValue }`, and `type` is 'text', 'number' or 'time'.
 */
export default async function buildCsv({
  columns,
  rows,
  languageTag,
  signal,
  onProgress,
}) {
  const { decimalMark, delimiter } = getCsvDialect(languageTag);
  const config = {
    delimiter,
    newline: LINE_BREAK,
    escapeFormulae: FORMULA_PATTERN,
    // Some importers split on both commas and semicolons.
    quotes: columns.map(column => column.type === 'text'),
  };
  const serializeRecords = records =>
    Papa.unparse(records, config) + LINE_BREAK;
  const formatRow = row =>
    columns.map(column =>
      formatCell(column.getValue(row), column, decimalMark),
    );

  const header = serializeRecords([columns.map(column => column.header)]);
  const chunks = await mapChunks(
    rows,
    chunk => serializeRecords(chunk.map(formatRow)),
    { signal, onProgress },
  );
  return Papa.BYTE_ORDER_MARK + header + chunks.join('');
}
