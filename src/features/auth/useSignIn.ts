import { useServices } from '../../context/ServicesContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnsavedInputGuard } from '../../hooks/useUnsavedInputGuard';
import type { RootStackParams } from '../../navigation/types';
import type { AuthResult } from '../../services/api/generated';
import { getCurrentUserQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';

const AUTH_ROUTE_NAMES: (keyof RootStackParams)[] = ['SignIn', 'SignUp', 'ResetPassword'];

interface SignInOptions<Body> {
  /** The API call that returns tokens: sign-in, sign-up or a password reset. */
  requestTokens(body: Body): Promise<{ data: AuthResult }>;
  successMessage: string;
  hasUnsavedInput?: boolean;
  handleError(error: unknown): boolean;
}

/** Starts a session, then returns to the screen that was open before Sign in. */
export function useSignIn<Body>({
  requestTokens,
  hasUnsavedInput = false,
  ...mutationOptions
}: SignInOptions<Body>): { submitRequest(body: Body): void; isPending: boolean } {
  const navigation = useAppNavigation();
  const { session, queryClient } = useServices();
  const allowLeaving = useUnsavedInputGuard(hasUnsavedInput);

  const { mutate, isPending } = useApiMutation({
    ...mutationOptions,
    // The session starts inside the mutation, so the refetch that follows it has the new token.
    async mutationFn(body: Body) {
      const { data } = await requestTokens(body);
      await session.signIn(data);
      // A response that was requested without the token must not reach the cache.
      await queryClient.cancelQueries();
      queryClient.setQueryData(getCurrentUserQueryKey(), data.user);
    },
  });

  function closeAuthScreens(): void {
    const { routes } = navigation.getState();
    allowLeaving();
    navigation.pop(routes.filter(({ name }) => AUTH_ROUTE_NAMES.includes(name)).length);
  }

  return { submitRequest: (body) => mutate(body, { onSuccess: closeAuthScreens }), isPending };
}
