import './preview.css';

import { registerRootComponent } from 'expo';

import { browserDevice } from './browserDevice';
import { App } from '../../src/App';
import { createAppServices } from '../../src/services/appServices';

// Each Playwright test stores the URL of its own server.
const apiUrl =
  localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000';
const services = createAppServices(apiUrl, browserDevice);

registerRootComponent(() => <App services={services} />);
