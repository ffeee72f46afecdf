const CAR_LINK_PATTERN = /^joulebook:\/\/car\/([\w-]+)\/(\d{1,9})\/?$/;

export const buildCarLink = (serverId, carId) =>
  `joulebook://car/${serverId}/${carId}`;

/** Returns `{ serverId, carId }`, or null when `url` is not a car link. */
export function parseCarLink(url) {
  const match = url?.match(CAR_LINK_PATTERN);
  return match ? { serverId: match[1], carId: Number(match[2]) } : null;
}
