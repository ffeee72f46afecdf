import AppError from '../../utils/AppError';
import { getDayKey } from '../../utils/calendar';
import backupSchema from './backupSchema';
import { countEntries } from './carLogbook';

const BACKUP_FORMAT = 'joulebook-logbook';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_LENGTH = 20e6;

// `knownCars` is an array of `{ server, car }`.

/** Returns each non-empty logbook with the names of its car and server, and no address or login. */
export function listBackupCars({ servers, logbooks, knownCars }) {
  const findCarName = (serverId, carId) =>
    knownCars.find(
      ({ server, car }) => server.id === serverId && car.id === carId,
    )?.car.name ?? null;
  return servers
    .flatMap(server =>
      Object.entries(logbooks[server.id] ?? {}).map(([carId, logbook]) => ({
        serverName: server.name,
        carId: Number(carId),
        carName: findCarName(server.id, Number(carId)),
        logbook,
      })),
    )
    .filter(({ logbook }) => countEntries(logbook) > 0);
}

export function buildBackupFile(backupCars) {
  return {
    name: `joulebook-backup-${getDayKey(Date.now())}.txt`,
    // Plain text opens on any phone, from where the owner copies it.
    mimeType: 'text/plain',
    text: JSON.stringify({
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      cars: backupCars,
    }),
  };
}

function parseJson(text) {
  try {
    return JSON.parse(text.trim());
  } catch {
    throw new AppError(
      text.includes(BACKUP_FORMAT) ? 'backupTruncated' : 'backupUnrecognized',
    );
  }
}

/** Returns the cars of the backup `text`, or throws an AppError that names the cause. */
export function parseBackup(text) {
  if (text.length > MAX_BACKUP_LENGTH) {
    throw new AppError('backupTooLarge');
  }
  const backup = parseJson(text);
  if (backup?.format !== BACKUP_FORMAT) {
    throw new AppError('backupUnrecognized');
  }
  if (backup.version > BACKUP_VERSION) {
    throw new AppError('backupTooNew');
  }
  if (!backupSchema.isValidSync(backup, { strict: true })) {
    throw new AppError('backupInvalid');
  }
  return backup.cars;
}

/** Returns the one of `knownCars` that `backupCar` most likely is, or null. Server ids differ between phones. */
export function suggestRestoreTarget(backupCar, knownCars, backupCarCount) {
  const hasSameName = ({ car }) =>
    backupCar.carName !== null && car.name === backupCar.carName;
  const hasSameServerAndId = ({ server, car }) =>
    server.name === backupCar.serverName && car.id === backupCar.carId;
  const candidateLists = [
    knownCars.filter(hasSameName),
    knownCars.filter(hasSameServerAndId),
    backupCarCount === 1 ? knownCars : [],
  ];
  return (
    candidateLists.find(candidates => candidates.length === 1)?.[0] ?? null
  );
}
