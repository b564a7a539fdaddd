import { AppRegistry } from 'react-native';
import { App } from '../src/App';
import { createBrowserServices } from './fakes/createBrowserServices';
import * as deviceState from './preview/public/deviceState.mjs';

async function startApp() {
  const services = await createBrowserServices();
  // Browser tests control the fake phone through this object.
  window.fakePhone = { ...deviceState, services };
  AppRegistry.registerComponent('Aplomb', () => App);
  AppRegistry.runApplication('Aplomb', {
    rootTag: document.getElementById('root'),
    initialProps: { services },
  });
}

startApp();
