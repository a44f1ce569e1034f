import NetInfo from '@react-native-community/netinfo';

// Configuring drops every listener, so it happens once, before anything else can use NetInfo.
NetInfo.configure({
  shouldFetchWiFiSSID: true,
  // The default probe contacts Google. Our own calls show whether the server is reachable.
  reachabilityShouldRun: () => false,
});

export { NetInfo };
