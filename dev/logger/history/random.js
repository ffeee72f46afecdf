const { createHash } = require('crypto');

const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** A Lehmer generator. Equal `seedParts` give equal sequences. */
function createRandom(...seedParts) {
  const digest = createHash('sha256').update(seedParts.join('|')).digest();
  let state = (digest.readUInt32BE(0) % (MODULUS - 1)) + 1;

  function generateFloat(minimum = 0, maximum = 1) {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + (state / MODULUS) * (maximum - minimum);
  }

  return {
    generateFloat,
    generateBoolean: probability => generateFloat() < probability,
    pickItem: items => items[Math.floor(generateFloat(0, items.length))],
  };
}

module.exports = { createRandom };
