/** Shows a provider's sign-in page: the part of OAuth's code flow with PKCE that needs a browser. */
export interface SignIn {
  /** The address to register with the provider, or null where nobody can sign in. */
  redirectUri(): string | null;
  /** Null if the user backs out. Call it straight from a tap, or a browser blocks the window. */
  authorize(request: AuthorizationRequest): Promise<Authorization | null>;
}

export interface AuthorizationRequest {
  endpoint: string;
  clientId: string;
  scopes: string[];
  extraParams: Record<string, string>;
}

export interface Authorization {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}
