import './src/root/configureRuntime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeServices } from './src/native/nativeServices';
import { App } from './src/root/App';

const services = createNativeServices();
registerRootComponent(() => createElement(App, { services }));
