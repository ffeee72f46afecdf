import { getElement, readField, writeFields } from './dom.js';

function renderPrompts({ kinds }) {
  getElement('prompts').textContent = kinds.join(', ') || 'none';
}

async function simulateAbsence(minutesAway) {
  await window.standIn.leaveApp();
  await window.standIn.returnToApp(minutesAway);
}

export function connectDevice() {
  const { getSwitches, unlockPrompts } = window.standIn;
  writeFields(getElement('switches'), getSwitches());
  renderPrompts(unlockPrompts.getState());
  unlockPrompts.subscribe(renderPrompts);
}

export function startDevicePanel(frame) {
  getElement('switches').addEventListener('change', event =>
    window.standIn.setSwitches(readField(event.target)),
  );
  getElement('relaunch').addEventListener('click', () =>
    frame.contentWindow.location.reload(),
  );
  for (const button of document.querySelectorAll('[data-minutes-away]')) {
    button.addEventListener('click', () =>
      simulateAbsence(Number(button.dataset.minutesAway)),
    );
  }
}
