import { getElement } from './dom.js';

const MINUTE_MS = 60000;
const REDRAW_INTERVAL_MS = 5000;

let records = { glance: null, activity: null };

function formatAge({ readAt }, isStale) {
  const minutes = Math.floor((Date.now() - readAt) / MINUTE_MS);
  if (isStale) {
    return `Last seen ${minutes} min ago`;
  }
  return minutes < 1 ? 'Just now' : `${minutes} min ago`;
}

function formatCountdown({ chargeEndsAt, text }) {
  const minutes = Math.ceil((chargeEndsAt - Date.now()) / MINUTE_MS);
  return chargeEndsAt === null || minutes < 0
    ? text.charging
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min to full`;
}

function renderGlance(container, placeholder, glance) {
  container.hidden = glance === null;
  placeholder.hidden = glance !== null;
  if (glance === null) {
    return;
  }
  const isStale = Date.now() >= glance.staleAt;
  const texts = {
    ...glance.text,
    carName: glance.carName,
    age: formatAge(glance, isStale),
    countdown: formatCountdown(glance),
  };
  container.classList.toggle('charging', glance.chargingState === 'charging');
  container.classList.toggle('stale', isStale);
  container.style.setProperty('--level', `${glance.batteryLevel ?? 0}%`);
  for (const element of container.querySelectorAll('[data-text]')) {
    element.textContent = texts[element.dataset.text];
  }
}

function renderRecords(nextRecords) {
  records = nextRecords;
  renderGlance(getElement('glance'), getElement('noGlance'), records.glance);
  renderGlance(
    getElement('activity'),
    getElement('noActivity'),
    records.activity,
  );
}

export function connectExtensions() {
  const { state } = window.standIn.device.extensions;
  renderRecords(state.getState());
  state.subscribe(renderRecords);
}

export function startExtensionsPanel() {
  for (const name of Object.keys(records)) {
    for (const surface of getElement(name).querySelectorAll('.surface')) {
      surface.addEventListener('click', () =>
        window.standIn.openUrl(records[name].deepLink),
      );
    }
  }
  getElement('dismissActivity').addEventListener('click', () =>
    window.standIn.device.extensions.endActivity(),
  );
  setInterval(() => renderRecords(records), REDRAW_INTERVAL_MS);
}
