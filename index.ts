import './src/services/realtime/messageEventPolyfill';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createAppServices } from './src/services/appServices';
import { createPhoneDevice } from './src/services/device/phoneDevice';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set');
}

void SplashScreen.preventAutoHideAsync();
const services = createAppServices(apiUrl, createPhoneDevice());

registerRootComponent(() => createElement(App, { services }));
