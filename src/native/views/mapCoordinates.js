export function toLatLng({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }) {
  return { lat: latitude, lon: longitude };
}

export function toNativeRegion(region) {
  return {
    ...toLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lonDelta,
  };
}

export function fromNativeRegion(region) {
  return {
    ...fromLatLng(region),
    latDelta: region.latitudeDelta,
    lonDelta: region.longitudeDelta,
  };
}
