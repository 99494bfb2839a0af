import { screen } from '@testing-library/react-native';

import { strings } from '../../src/i18n/strings';
import { stopShift } from '../screens/steps';
import { openApp } from '../support/phone';
import { NORTH } from '../support/traces';
import { journey } from './helpers';

const { chips, causes } = strings.gps;

export async function onShift(options, routeOptions) {
  const phone = await openApp(options);
  await phone.tap('Start shift');
  const route = journey(routeOptions);
  return { phone, route, go: (draw) => phone.travel(route.next(draw)) };
}

export async function confirmStop(phone, wait) {
  await phone.tap('Stop shift');
  await phone.tap('Stop', { wait });
}

export async function stopAtOffer(phone, name) {
  await phone.tap(name);
  await phone.tap('Stop');
}

export const offers = () =>
  screen.queryAllByTestId('end-offer').map(({ props }) => props.accessibilityLabel);

/** The chip, and the one line that explains it, by their keys in the strings. */
export function expectStatus(chip, cause = 'none') {
  expect(screen.getByTestId('gps-chip')).toHaveTextContent(chips[chip]);
  const shown = Object.keys(causes).filter((key) => screen.queryByText(causes[key]));
  expect(shown).toEqual([cause]);
}

export const liveKm = () => parseFloat(screen.getByTestId('live-km').children.join(''));

const textOf = (node) =>
  typeof node === 'string'
    ? node
    : node.props['aria-hidden']
      ? ''
      : node.children.map(textOf).join('');

export const untrackedLines = () => screen.queryAllByTestId('untracked').map(textOf);

export const tripLines = () => screen.queryAllByTestId('trip').map(textOf);

/** Draws exact fixes along one road, so that a test can name each trip's km. */
export const exactShift = (options) => onShift(options, { noise: 0, heading: NORTH });

/** Works a whole shift, and leaves its form open. */
export async function worked(draw) {
  const { phone, go } = await exactShift();
  await go((day) => draw(day.stay(5)).stay(20));
  await stopShift(phone);
  return phone;
}
