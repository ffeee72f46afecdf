export const getElement = id => document.getElementById(id);

export const createElement = (tagName, properties) =>
  Object.assign(document.createElement(tagName), properties);

/** Returns `{ [field.name]: value }`. A select's empty value is null. */
export function readField(field) {
  const valuesByType = { checkbox: field.checked, number: field.valueAsNumber };
  return { [field.name]: valuesByType[field.type] ?? (field.value || null) };
}

/** Shows `values` in the named fields of `container`, except the one being edited. */
export function writeFields(container, values) {
  for (const field of container.querySelectorAll('[name]')) {
    if (field.type === 'checkbox') {
      field.checked = values[field.name];
    } else if (field !== document.activeElement) {
      field.value = values[field.name] ?? '';
    }
  }
}
