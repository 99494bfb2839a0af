import { allowedEvent } from '../domain/diagnosticEvents';

const url = process.env.EXPO_PUBLIC_DIAGNOSTICS_URL;

const postTo = (address) => (event) =>
  fetch(address, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    credentials: 'omit',
    body: JSON.stringify(event),
  });

/** The stand-in: keeps events in an array. */
export const collectIn = (events) => async (event) => events.push(event);

let send = url ? postTo(url) : null;
// Off until the stored choice is known.
let enabled = false;

export function sendDiagnosticsWith(sender) {
  send = sender;
}

export function enableDiagnostics(choice) {
  enabled = choice;
}

/** Never waits, retries or fails. */
export function logEvent(name, props = {}) {
  const event = enabled && send && allowedEvent(name, props);
  if (event) send(event).catch(() => {});
}

export const logCrash = (error) => logEvent('crash', { kind: error?.name });
