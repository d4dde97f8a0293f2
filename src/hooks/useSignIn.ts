import { useSaveMutation } from '@/hooks/useSaveMutation';
import { authorizeWithProvider, requestSignInCode, verifySignInCode } from '@/services/authService';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { signIn } from '@/services/sessionService';

export function useRequestSignInCode() {
  return useSaveMutation({ mutationFn: requestSignInCode, showsErrorToast: false });
}

export function useVerifySignInCode(email: string) {
  return useSaveMutation({
    mutationFn: (code: string) => verifySignInCode(email, code),
    onSuccess: signIn,
    showsErrorToast: false,
  });
}

export function useProviderSignIn() {
  const { links } = useDeviceServices();
  return useSaveMutation({
    mutationFn: () => authorizeWithProvider(links),
    onSuccess: (token) => token && signIn(token),
  });
}
