const { createRandom } = require('./random');

/** `eastKm` and `northKm` are offsets from Home. */
function defineLocation(address, eastKm, northKm, elevationM, options) {
  return { address, eastKm, northKm, elevationM, ...options };
}

function defineSupercharger(town, eastKm, northKm, elevationM, pricePerKwh) {
  return defineLocation(`Supercharger ${town}`, eastKm, northKm, elevationM, {
    charger: { type: 'DC', powerKw: 250, pricePerKwh, isPlanned: true },
  });
}

// Planned chargers keep the battery in range; the others are used at random.
const HOME = defineLocation('Home', 0, 0, 210, {
  charger: { type: 'AC', powerKw: 11, pricePerKwh: 0.29, isPlanned: true },
});
const WORK = defineLocation('Work', 13.5, 8.2, 265, {
  charger: { type: 'AC', powerKw: 7, pricePerKwh: 0 },
});
const MARKET = defineLocation('Market', 7.6, -5.9, 188);
const BAKERY = defineLocation('Bakery', 0.2, 0.15, 212);

const ERRANDS = [
  MARKET,
  BAKERY,
  defineLocation('Gym', -3.4, 3.1, 232, {
    charger: { type: 'AC', powerKw: 17, pricePerKwh: 0.44 },
  }),
  defineLocation('Lindenallee 14, Musterhausen', 2.2, 2.9, 221),
  defineLocation('Bahnhofstraße 3, Altenfeld', -5.8, -3.3, 196),
];

const RARE_ERRANDS = [
  defineLocation('Café "Zur Mühle", Mühlenweg 2, Altenfeld', -4.4, -5.2, 190),
  defineLocation('Гастроном «Берёзка», Musterhausen', 3.9, 0.8, 215),
  defineLocation('四川饭店, Marktgasse 8, Neustadt', 5.1, 5.5, 240),
  defineLocation('Ταβέρνα Ακρόπολη, Neustadt', 4.2, 6.4, 246),
  defineLocation(
    'Gemeinschaftspraxis am Botanischen Garten, Professor-Hildegard-von-Falkenstein-Straße 128, Musterhausen-Oberwiesental',
    -1.9,
    6.1,
    251,
  ),
];

const OUTINGS = [
  defineLocation('Lakeside', -14, -17, 160, {
    charger: { type: 'DC', powerKw: 20, pricePerKwh: 0.49 },
  }),
  defineLocation('Summit', -6, 5, 960),
];

const HOTEL_OPTIONS = {
  charger: { type: 'AC', powerKw: 11, pricePerKwh: 0, isPlanned: true },
};

// Each road trip lists its stops after Home, in outbound order.
const ROAD_TRIPS = [
  [
    defineSupercharger('Heidetor', -12, 122, 70, 0.47),
    defineLocation('Strandhotel Möwe, Nordhafen', 25, 250, 6, HOTEL_OPTIONS),
  ],
  [
    defineSupercharger('Fabelkreuz', 48, -108, 310, 0.52),
    defineSupercharger('Donaublick', 70, -232, 420, 0.44),
    defineLocation('Gasthof Alpenrose, Bergau', 52, -340, 780, HOTEL_OPTIONS),
  ],
  [
    defineSupercharger('Saaleaue', 124, 14, 110, 0.49),
    defineLocation('Hotel U Zlaté růže, Lázně', 238, -48, 290, HOTEL_OPTIONS),
  ],
];

const LOCATIONS = [HOME, WORK, ERRANDS, RARE_ERRANDS, OUTINGS, ROAD_TRIPS].flat(
  2,
);

/** An address outside the catalogue gets a stable position near Home. */
function getLocation(address) {
  const random = createRandom(address);
  return (
    LOCATIONS.find(location => location.address === address) ??
    defineLocation(
      address,
      random.generateFloat(-9, 9),
      random.generateFloat(-9, 9),
      220,
    )
  );
}

module.exports = {
  ERRANDS,
  HOME,
  MARKET,
  OUTINGS,
  RARE_ERRANDS,
  ROAD_TRIPS,
  WORK,
  getLocation,
};
