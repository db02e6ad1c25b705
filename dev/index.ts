// uuid needs the global `crypto`, which Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';

registerRootComponent(DevApp);
