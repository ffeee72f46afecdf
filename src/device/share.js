import { encode } from 'js-base64';
import Share from 'react-native-share';

export default {
  /** Opens the share sheet for a UTF-8 text file. Resolves also when the sheet is dismissed. */
  async shareFile({ name, mimeType, text }) {
    await Share.open({
      // Both platforms use `filenames` verbatim. With `url` and `filename`, Android
      // appends the MIME type's extension, or ".null" for a type it does not know.
      urls: [`data:${mimeType};base64,${encode(text)}`],
      filenames: [name],
      type: mimeType,
      // The library's FileProvider does not cover Android's external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
