import { useMutation } from '@tanstack/react-query';
import AppError from '../utils/AppError';
import useRuntime from './useRuntime';

/** Returns the mutation that hands `{ name, mimeType, text }` to the share sheet. */
export default function useShareFile() {
  const { share } = useRuntime().device;
  return useMutation({
    mutationFn: file =>
      share.shareFile(file).catch(() => {
        throw new AppError('shareFailed');
      }),
  });
}
