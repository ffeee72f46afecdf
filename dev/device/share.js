import { getSwitches } from './switches';

export default {
  /** Downloads the file that a phone would hand to its share sheet. */
  async shareFile({ name, mimeType, text }) {
    if (getSwitches().isDiskFull) {
      throw new Error('isDiskFull is true');
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
