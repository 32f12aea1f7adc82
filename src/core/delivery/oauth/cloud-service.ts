/** Where a provider's OAuth and file APIs are, and what the app asks of them. */
export interface CloudService {
  name: string;
  authorizeUrl: string;
  tokenUrl: string;
  /** Ends the grant of the access token that calls it. Absent where a provider has none. */
  revokeUrl?: string;
  scopes: string[];
  authorizeParams: Record<string, string>;
  apiUrl: string;
  /** Where a provider takes files at another host than its other calls. */
  contentUrl?: string;
}
