// uuid needs the global `crypto`, which Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
