import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { DevPanel } from './app/DevPanel';
import { connectToEmulators } from './app/emulators';
import { localPushChannel } from './app/localPush';

const emulators = connectToEmulators();
const services = { ...emulators.services, push: localPushChannel(emulators.callDev) };

registerRootComponent(() => createElement(App, { services }, createElement(DevPanel, emulators)));
