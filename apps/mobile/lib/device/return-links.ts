/** Where the browser hands back to the app after signing in. Both schemes are in app.json. */
export const returnLinks = {
  apple: "brierly://auth/apple",
  google: "app.brierly:/oauthredirect",
};

export function isSignInReturn(link: string): boolean {
  return Object.values(returnLinks).some((start) => link.startsWith(start));
}
