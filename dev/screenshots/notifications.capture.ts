import { defineCaptures } from './defineCaptures';

defineCaptures([
  { name: 'notifications', login: 'artist', path: 'notifications', endpoint: /^\/notifications/ },
  { name: 'notifications-empty', login: 'newUser', path: 'notifications' },
  { name: 'notifications-guest', path: 'notifications' },
  {
    name: 'notification-settings',
    login: 'buyer',
    path: 'notification-settings',
    endpoint: /notification-settings$/,
  },
  { name: 'notification-settings-guest', path: 'notification-settings' },
]);
