/* global window, location */
// Hands the provider's answer to the page that opened this pop-up, in the form that expo-web-browser listens for.
const expoSender = new URLSearchParams(location.search).get('state');
window.opener?.postMessage({ url: location.href, expoSender }, location.origin);
