const fs = require('fs');
const path = require('path');
const recordingIndex = require('../fixtures/recordings/index.json');
const truth = require('../fixtures/recordings/truth.json');

const RECORDINGS_DIRECTORY = path.join(__dirname, '../fixtures/recordings');

function readRecordingText(fileName) {
  return fs.readFileSync(path.join(RECORDINGS_DIRECTORY, fileName), 'utf8');
}

function readRecording(fileName) {
  return JSON.parse(readRecordingText(fileName));
}

module.exports = { readRecording, readRecordingText, recordingIndex, truth };
