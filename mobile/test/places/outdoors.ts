import { fireEvent, screen } from '@testing-library/react-native';
import { boundsContain, boundsParam, metresBetween, pointParam, type Spot } from '@tidyround/core';
import { renderApp } from '../support/renderApp';
import { ANN, HERE } from '../support/samples';

export const fixAt = (point = HERE, accuracyM = 8) => ({
  outcome: 'found',
  position: { ...point, accuracyM },
});

/** Answers `GET /spots` as a server that holds these spots would. */
export function spotsReply(spots: Spot[], { bbox, near, r }) {
  if (bbox) {
    const box = boundsParam.parse(bbox);
    return { spots: spots.filter(spot => boundsContain(box, spot)), clusters: [] };
  }
  const within = spot => !near || metresBetween(pointParam.parse(near), spot) <= r;
  return { spots: spots.filter(within), next_cursor: null };
}

/** The app in device mode, standing at `fix`, among `spots`. */
export function renderOutdoors({ spots = [], fix = fixAt(), settings = {}, prepare = null } = {}) {
  return renderApp({
    settings: { location_mode: 'device', ...settings },
    replies: {
      'GET /spots': ({ params }) => spotsReply(spots, params),
      'GET /regions/at': () => ({
        region: { id: ANN.region_id, name: 'Greater London', country_code: 'GB' },
      }),
    },
    prepare(device) {
      device.location.result = fix;
      return prepare?.(device);
    },
  });
}

export async function press(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

/** A promise that the test settles when it chooses. */
export function held() {
  let release;
  const promise = new Promise(resolve => (release = resolve));
  return { promise, release };
}
