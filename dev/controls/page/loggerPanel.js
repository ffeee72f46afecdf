import { createElement, getElement, readField, writeFields } from './dom.js';

const POLL_INTERVAL_MS = 3000;

const getCarId = () => Number(getElement('carId').value);
const getFieldGroup = command =>
  document.querySelector(`[data-command="${command}"]`);

function showError(message) {
  getElement('error').textContent = message;
}

async function requestCommand(command, parameters = {}) {
  const response = await fetch(`/controls/api/${command}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(parameters),
  });
  const body = await response.json();
  if (!response.ok) {
    throw new Error(body.error);
  }
  return body;
}

/** Leaves equal content alone, so that a poll does not clear a text selection. */
function updateChildren(container, children) {
  const html = children.map(child => child.outerHTML).join('');
  if (container.innerHTML !== html) {
    container.replaceChildren(...children);
  }
}

function renderLogin({ url, login, settings, costWriteToken }) {
  const values = {
    url,
    ...login,
    ...(settings.costWrite && { costWriteToken }),
  };
  updateChildren(
    getElement('login'),
    Object.entries(values).flatMap(([name, value]) => [
      createElement('dt', { textContent: name }),
      createElement('dd', { textContent: value }),
    ]),
  );
}

function renderCars(cars) {
  updateChildren(
    getElement('carId'),
    cars.map(({ id, name }) => new Option(name, id)),
  );
  const car = cars.find(({ id }) => id === getCarId());
  getElement('carFields').disabled = !car;
  if (car) {
    writeFields(getFieldGroup('setStatus'), car.status);
    writeFields(getFieldGroup('setUnreadableRows'), car);
    for (const button of getElement('carStates').children) {
      button.ariaPressed = String(button.value === car.state);
    }
  }
}

async function runCommand(command, parameters) {
  try {
    const state = await requestCommand(command, parameters);
    writeFields(getFieldGroup('setSettings'), state.settings);
    writeFields(getFieldGroup('setSize'), state.size);
    renderLogin(state);
    renderCars(state.cars);
  } catch (error) {
    showError(error.message);
  }
}

function createStateButton(state) {
  return createElement('button', {
    value: state,
    textContent: state,
    onclick: () =>
      runCommand('setCarState', {
        carId: getCarId(),
        state,
        chargeType: getElement('chargeType').value,
      }),
  });
}

function submitField({ target: field, currentTarget: group }) {
  showError('');
  if (field.reportValidity()) {
    const car = getElement('car').contains(field) ? { carId: getCarId() } : {};
    runCommand(group.dataset.command, { ...car, ...readField(field) });
  }
}

export async function startLoggerPanel() {
  const { choices } = await requestCommand('getState');
  getElement('carStates').append(...choices.state.map(createStateButton));
  for (const select of document.querySelectorAll('select[name]')) {
    select.append(
      ...choices[select.name].map(
        value => new Option(value ?? 'none', value ?? ''),
      ),
    );
  }
  for (const group of document.querySelectorAll('[data-command]')) {
    group.addEventListener('change', submitField);
  }

  const refreshState = () => runCommand('getState');
  getElement('carId').addEventListener('change', refreshState);
  setInterval(refreshState, POLL_INTERVAL_MS);
  await refreshState();
}
