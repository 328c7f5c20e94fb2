/** The members that differ off a phone. Each is a thin adapter that makes no decisions. */
export interface Services {
  apiBaseUrl: string;
}
