// A channel and not window.opener, which the platform's own opener policy may have cleared.
new BroadcastChannel('oauth').postMessage(location.search);
window.close();
