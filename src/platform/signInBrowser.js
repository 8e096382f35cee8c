import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

const CANCELLED_RESULT_TYPES = ['cancel', 'dismiss'];

/**
 * Opens the hosted sign-in page in the system browser, with PKCE.
 *
 * @returns {Promise<{ code: string, codeVerifier: string } | null>} null if the user closed it.
 */
async function authorize(signInUrl) {
  const request = new AuthRequest({
    clientId: 'floornote',
    redirectUri: makeRedirectUri({ native: 'floornote://auth', path: 'auth' }),
  });
  const result = await request.promptAsync(
    { authorizationEndpoint: signInUrl },
    // The page sets no cookie, so iOS need not ask for consent to share Safari's.
    { preferEphemeralSession: true },
  );

  if (CANCELLED_RESULT_TYPES.includes(result.type)) return null;
  if (result.type !== 'success' || !result.params.code) {
    throw result.error ?? new Error(`Sign-in result of type "${result.type}" has no code`);
  }
  return { code: result.params.code, codeVerifier: request.codeVerifier };
}

export const signInBrowser = { authorize };
