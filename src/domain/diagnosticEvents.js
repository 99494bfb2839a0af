const YES_OR_NO = [true, false];

/** Every event, prop and value that may leave the phone. None can carry free text. */
const ALLOWED = {
  app_opened: {},
  shift_started: { withClient: YES_OR_NO },
  shift_stopped: { measured: YES_OR_NO },
  timesheet_exported: {},
  pro_unlocked: {},
  crash: { kind: ['Error', 'TypeError', 'RangeError', 'ReferenceError', 'SyntaxError'] },
};

/** Returns the event with only its allowed props, or null for an unknown name. */
export function allowedEvent(name, props) {
  if (!Object.keys(ALLOWED).includes(name)) return null;
  const kept = Object.entries(ALLOWED[name])
    .filter(([prop, values]) => values.includes(props[prop]))
    .map(([prop]) => [prop, props[prop]]);
  return { name, props: Object.fromEntries(kept) };
}
