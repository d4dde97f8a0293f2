export interface LinkService {
  /** Resolves to `copied` where there is no share sheet and the clipboard was used. */
  shareLink(link: { title: string; url: string }): Promise<'shared' | 'copied'>;
  /** The address at which an identity-provider sign-in must end. */
  getAuthRedirectUrl(): string;
  /** Resolves to the redirect URL with its parameters, or to null when the user cancels. */
  openAuthSession(url: string): Promise<string | null>;
}
