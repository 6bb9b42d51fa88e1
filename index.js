import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createPhoneServices } from './src/native/phoneServices';

AppRegistry.registerComponent(appName, () => {
  const services = createPhoneServices();
  return function Root() {
    return createElement(App, { services });
  };
});
