/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ ios }) => ({
  type: 'watch',
  name: 'CyclingWatch',
  displayName: 'Cycling',
  bundleIdentifier: '.watchkitapp',
  // Cycling power and cadence need watchOS 10.
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#FFD60A' },
  frameworks: ['HealthKit', 'WatchConnectivity', 'WidgetKit'],
  entitlements: {
    'com.apple.developer.healthkit': true,
    'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}`],
  },
});
