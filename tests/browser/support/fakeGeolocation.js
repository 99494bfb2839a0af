/**
 * Runs in the page. Playwright's own geolocation stamps fixes with the real time, so it cannot play
 * a drive. The permission stays the browser's own.
 */
export function installFakeGeolocation() {
  const watches = new Map();
  let nextId = 1;
  let place = null;
  const position = ({ t = Date.now(), lat, lon, accuracy }) => ({
    timestamp: t,
    coords: { latitude: lat, longitude: lon, accuracy },
  });

  Object.assign(navigator.geolocation, {
    watchPosition(onPosition) {
      watches.set(nextId, onPosition);
      return nextId++;
    },
    clearWatch: (id) => watches.delete(id),
    async getCurrentPosition(onPosition, onError) {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      if (state !== 'granted') onError({ code: 1 });
      else if (place) onPosition(position({ ...place, lat: place.lat + 1e-9, t: undefined }));
      else onError({ code: 2 });
    },
  });

  window.fakeGps = {
    isOn: () => watches.size > 0,
    report(fix) {
      place = fix;
      watches.forEach((onPosition) => onPosition(position(fix)));
    },
  };
}
