export interface ServerConfig {
  /** Base URL at which clients reach this server, without a trailing slash. */
  publicUrl: string;
  /** Key for signed links and for the hashes of sign-in codes and suspended addresses. */
  secret: string;
  /** Lowercase sign-in addresses of the accounts that handle reports. */
  moderatorEmails: string[];
  /** Address shown on the contact and privacy pages. */
  contactEmail: string;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** Prefix of links that open the app. Defaults to its `fullnine://` scheme. */
  appLinkPrefix?: string;
  /** Store listings that a public event page offers to someone without the app. */
  appStoreUrl?: string;
  playStoreUrl?: string;
  ffmpegPath: string;
  ffprobePath: string;
}
