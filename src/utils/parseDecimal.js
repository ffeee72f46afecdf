const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a typed number with a decimal point or comma, ignoring whitespace.
 * Returns null for any other text, including a second separator as in "1,234.50".
 */
export default function parseDecimal(text) {
  const normalizedText = text
    .replace(/\s/g, '')
    .replace('−', '-')
    .replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
