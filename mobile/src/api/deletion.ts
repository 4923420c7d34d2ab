import { useMutation } from '@tanstack/react-query';
import { callFunction } from './client';
import { signOut } from './session';

/** The screen is gone by the end, so `onDeleted` is given here and not to `mutate`. */
export const useDeleteAccount = (onDeleted: () => void) =>
  useMutation({
    mutationFn: async (confirm: string) => {
      await callFunction('delete-account', { confirm });
      await signOut();
    },
    onSuccess: onDeleted,
  });
