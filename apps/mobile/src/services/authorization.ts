/** Shows a service's OAuth consent page. */
export interface AuthorizationBrowser {
  /** Where the consent page must redirect to. */
  readonly returnUrl: string;
  /**
   * Resolves to the query of the redirect, or to null when the rider closes the page. Call it directly
   * from a press handler: on the web the window opens before `createUrl` runs, or it would be blocked.
   */
  requestAuthorization(createUrl: () => Promise<string>): Promise<URLSearchParams | null>;
}
