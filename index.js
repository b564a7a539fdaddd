import './src/native/polyfills';
import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/services';

/** `serverUrl` is a build setting, passed in by MainActivity.kt and AppDelegate.swift. */
function Root({ serverUrl }) {
  const [services] = useState(() => createNativeServices(serverUrl));
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
