/**
 * The app's own frame plays the system browser. The redirect therefore starts the
 * app again, as on a phone that ended it while the browser was in front.
 */
export function createSignInBrowser() {
  const redirectUrl = location.origin + location.pathname;
  const initialUrl = location.search ? location.href : null;
  history.replaceState(null, '', redirectUrl);
  return {
    redirectUrl,
    open: async url => location.assign(url),
    getInitialUrl: async () => initialUrl,
    subscribe: () => () => {},
  };
}
