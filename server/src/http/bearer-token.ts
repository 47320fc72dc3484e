/** Returns the token of an Authorization header value that uses the Bearer scheme. */
export function parseBearerToken(authorization: string | undefined): string | undefined {
  return authorization?.match(/^Bearer (\S+)$/i)?.[1]
}
