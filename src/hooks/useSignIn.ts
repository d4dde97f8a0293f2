import { useSaveMutation } from '@/hooks/useSaveMutation';
import { useSession } from '@/hooks/useSession';
import { authorizeWithProvider, requestSignInCode, verifySignInCode } from '@/services/authService';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

export function useRequestSignInCode() {
  return useSaveMutation({ mutationFn: requestSignInCode, showsErrorToast: false });
}

export function useVerifySignInCode(email: string) {
  const { signIn } = useSession();
  return useSaveMutation({
    mutationFn: (code: string) => verifySignInCode(email, code),
    onSuccess: signIn,
    showsErrorToast: false,
  });
}

export function useProviderSignIn() {
  const { signIn } = useSession();
  const { links } = useDeviceServices();
  return useSaveMutation({
    mutationFn: () => authorizeWithProvider(links),
    onSuccess: (token) => token && signIn(token),
  });
}
