/** Rows of one kind, oldest first for each car, with ids unique across cars. */
function createTable(rowName) {
  const rowsByCarId = new Map();
  let lastId = 0;

  const reserveId = () => ++lastId;
  const getRows = carId => rowsByCarId.get(carId) ?? [];
  const findRow = (carId, id) => getRows(carId).find(row => row.id === id);

  function loadRows(carId, rows) {
    rows.forEach(row => {
      row.id = reserveId();
    });
    rowsByCarId.set(carId, rows);
  }

  function insertRow(carId, fields) {
    const row = { ...fields, id: fields.id ?? reserveId() };
    const rows = getRows(carId);
    const previousIndex = rows.findLastIndex(
      other => other.startAt <= row.startAt,
    );
    rows.splice(previousIndex + 1, 0, row);
    return row;
  }

  function removeRow(carId, id) {
    const rows = getRows(carId);
    const index = rows.findIndex(row => row.id === id);
    if (index === -1) {
      throw new Error(`Car ${carId} has no ${rowName} with id ${id}`);
    }
    return rows.splice(index, 1)[0];
  }

  // Serialized rows are cached by identity, so an update makes a new object.
  function replaceRow(carId, id, getReplacement) {
    return insertRow(carId, getReplacement(removeRow(carId, id)));
  }

  return {
    findRow,
    getRows,
    insertRow,
    loadRows,
    removeRow,
    replaceRow,
    reserveId,
  };
}

module.exports = { createTable };
