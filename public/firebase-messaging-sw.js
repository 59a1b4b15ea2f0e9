// Firebase registers this worker under a scope of its own, apart from the app's. It needs none of Firebase's code:
// a message arrives as an ordinary push event.
self.addEventListener('push', (event) => {
  const { notification, data } = event.data.json();
  event.waitUntil(
    self.registration.showNotification(notification.title, {
      body: notification.body,
      tag: data.id,
      data,
      icon: '/icons/192.png',
    }),
  );
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  const address = new URL(event.notification.data.link, self.location.origin);
  if (address.origin === self.location.origin) event.waitUntil(self.clients.openWindow(address.href));
});
