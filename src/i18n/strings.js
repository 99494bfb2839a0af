const counted = (number, noun) => `${number} ${noun}${number === 1 ? '' : 's'}`;

function hoursAndMinutes(minutes) {
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

function place({ isAtStart, isTurn }) {
  if (isAtStart) return ' where the shift began';
  return isTurn ? ' where the vehicle turned back' : '';
}

const activityCount = (number) => (number === 1 ? '1 activity' : `${number} activities`);

export const strings = {
  appName: 'Shift Log',
  noClient: 'No client',
  allClients: 'All clients',
  weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],

  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    continue: 'Continue',
    delete: 'Delete',
    done: 'Done',
    notes: 'Notes',
    retry: 'Try again',
    save: 'Save',
    unknown: '–',
    working: 'Working',
    progress: (percent) => `${percent}% done`,
    labelled: (label, value) => `${label}: ${value}`,
  },

  figures: {
    hours: 'Hours',
    km: 'Kilometres',
    earnings: 'Earnings',
    hourEarnings: 'Hour earnings',
    kmEarnings: 'Km earnings',
    total: 'Total',
    inHours: (hours) => `${hours} h`,
    inKm: (km) => `${km} km`,
    perHour: (rate) => `${rate}/h`,
    perKm: (rate) => `${rate}/km`,
  },

  tabs: {
    Home: 'Home',
    Shifts: 'Shifts',
    Clients: 'Clients',
    Summary: 'Summary',
    Settings: 'Settings',
  },

  builtInActivities: {
    'personal-care': 'Personal care',
    'meal-preparation': 'Meal preparation',
    'community-access': 'Community access',
    transport: 'Transport',
    'medication-prompt': 'Medication prompt',
    'domestic-assistance': 'Domestic assistance',
    'social-support': 'Social support',
  },

  errors: {
    ambiguous: 'That comma could mean thousands or decimals. Leave it out, or use a dot.',
    blank: 'Enter a number. Use 0 for none.',
    blankName: 'Enter a name.',
    breakTooLong: (minutes) => `The break cannot be longer than the shift (${minutes} min).`,
    checkFields: 'Not saved. Check the marked fields.',
    chooseActivity: 'Choose an activity.',
    currency: 'Enter a three-letter currency code, such as AUD.',
    decimals: (places) => `Use at most ${places} decimal places.`,
    dollarsOrCents: 'That could mean dollars or cents. Type it like 0.99, or like 99c.',
    flooded: (max) => `That is too much text to add. No field takes over ${max} characters.`,
    formula: 'A name cannot begin with =, +, - or @, which a spreadsheet would run.',
    hoursOrMinutes:
      'That could mean hours or minutes. Enter whole minutes, such as 60 for an hour.',
    repeatedActivity: 'Another activity has this name.',
    semicolon: 'A name cannot have a semicolon, which separates activities in the timesheet.',
    endBeforeStart: 'The end must be after the start. For an overnight shift, change the end date.',
    endDateBeforeStart: 'The end date is before the start date. Change the end date.',
    endTooLate: 'A shift can last at most 24 hours. Check the end date.',
    endInFuture: 'The end cannot be in the future.',
    notANumber: 'Enter a plain number, with digits only and a dot for decimals.',
    notChanged: 'Nothing was changed. Check that there is free storage, then try again.',
    notLoaded: 'This could not be loaded. Your log is unchanged.',
    notSaved: 'That could not be saved. Check that there is free storage, then try again.',
    outOfRange: (max) => `Enter a number from 0 to ${max}.`,
    rangeBackwards: 'The last day cannot be before the first.',
    shiftTooLong: 'A shift can last at most 24 hours.',
    startInFuture: 'A running shift cannot start in the future.',
    tooFar: (max) => `With the trips, that is over ${max} km. Check the figure.`,
    tooLong: (max, length) => `Use at most ${max} characters. This has ${length}.`,
    typeDelete: 'Type DELETE in capital letters.',
  },

  failures: {
    crash: {
      title: 'Something went wrong',
      message: 'Your saved shifts are safe, and a running shift is still running.',
    },
    unreadable: {
      title: 'Your log could not be opened',
      message:
        'Nothing has been changed or deleted. Check that there is free storage, then try again. Do not uninstall the app: that would delete your log.',
    },
    damaged: {
      title: 'Your log is damaged',
      message:
        'Part of its file cannot be read. You can keep what is readable, or restore a backup. The damaged file is kept either way.',
    },
    newer: {
      title: 'Update the app',
      message:
        'Your log was saved by a newer version of this app. It is unchanged, and opens again once you update. Only if there is no update is the file damaged.',
    },
    otherTab: {
      title: 'Already open in another tab',
      message: 'Only one tab can use your log at a time. Close the other tab, then try again.',
    },
  },

  unsaved: {
    title: 'Discard your changes?',
    message: 'What you changed here has not been saved.',
    keep: 'Keep editing',
    discard: 'Discard',
  },

  onboarding: {
    skip: 'Not now',
    settingsLost:
      'Your settings were lost. Set them as they were, since rounding changes the pay of past shifts.',
    foreground: {
      title: 'Count your kilometres',
      message: 'One tap starts a shift, and your location measures how far you travel.',
      points: [
        'Location is used only while a shift runs.',
        'It stays on this device. There is no account.',
        'Without it, shifts still record time and you can type the kilometres.',
      ],
    },
    always: {
      title: 'Keep counting in your pocket',
      message:
        'This app collects location to count your kilometres during a shift, even when the app is closed or not in use. The phone calls this “Always” or “All the time”.',
      points: [
        'Kilometres keep counting while the phone is locked or another app is open.',
        'Without it, counting pauses whenever you leave this app.',
        'Location still stops when the shift stops.',
      ],
    },
    setup: {
      title: 'Set up your timesheet',
      message: 'You can change these later in Settings.',
      finish: 'Get started',
    },
  },

  home: {
    client: 'Client',
    chooseClient: 'Choose a client',
    noClients: 'Add a client to put their hourly rate on your shifts.',
    addClient: 'Add a client',
    start: 'Start',
    startLabel: 'Start shift',
    stop: 'Stop',
    stopLabel: 'Stop shift',
    stopping: 'Finishing…',
    stoppingLabel: 'Finishing shift',
    editShift: 'Edit this shift',
    since: (time) => `Since ${time}`,
    distance: 'Distance',
    drivenDistance: 'Distance without walking',
    typedDistance: 'Distance, as typed',
    gpsBeside: (km) => `GPS has measured ${km}`,
    thisWeek: 'This week',
    notStarted: 'The shift could not be saved, so it has not started. Try again.',
    notStopped: (time) =>
      `The shift ended at ${time}, but could not be saved. Free some storage, and keep the app open.`,
    confirmStop: { title: 'Stop this shift?', message: 'You can correct its details afterwards.' },
    leftRunning: (start) =>
      `This shift is still running from ${start}. If it has ended, tap Stop and say when.`,
    discard: 'Discard: started by mistake',
    today: 'Today',
    draft: 'A shift has changes that were not saved.',
    openDraft: 'Open it',
  },

  gps: {
    chips: {
      tracking: 'Tracking',
      paused: 'Paused',
      noPermission: 'No permission',
      weak: 'Weak signal',
    },
    causes: {
      none: 'Kilometres are being counted.',
      undetermined: 'Location is not allowed yet.',
      denied: 'Location is not allowed.',
      approximate: 'Location is only approximate.',
      off: 'Location is switched off.',
      foregroundOnly: 'Km pause while this app is in the background.',
      tooLong: 'This shift is over 24 hours old. Tap Stop and say when it ended.',
      startFailed: 'GPS did not start. Keep the app open while it tries again.',
      saveFailed: 'Km cannot be saved just now. Free some storage.',
      wrongDate: 'GPS has another time than this device. Set the clock to automatic.',
      frozen: 'GPS is stuck on one spot, so km are not being counted.',
      searching: 'Looking for GPS. It is quickest outdoors.',
      inaccurate: 'This is usual indoors. GPS picks up outside.',
      stale: 'This is usual indoors. Outside, check your battery saver.',
    },
    prompts: {
      foreground: 'Set up location',
      always: 'Keep counting',
      settings: 'Open settings',
    },
    notificationTitle: 'Shift running',
    notificationBody: 'Counting kilometres until you stop the shift.',
  },

  ending: {
    title: 'When did the shift end?',
    reasons: {
      earlier: (start) => `It started ${start}.`,
      long: (start) => `It has been running since ${start}.`,
      tooLong: (start) => `It started ${start}, more than 24 hours ago.`,
      clockChanged: (start) => `It started ${start}, and the clock has been changed since.`,
      quiet: (start) =>
        `It started ${start}, and tracking went quiet. The phone may have closed the app.`,
    },
    quietTitle: 'Is this shift still going?',
    resume: 'Resume shift',
    stopNow: (length) => `Stop now, after ${length}`,
    offers: {
      oldClock: 'Now, by the clock as it was',
      phoneClock: 'Now, by this phone’s clock',
      lastSign: 'The last sign before tracking went quiet',
      lastActivity: 'Your last activity of the day',
    },
    after: (stay) =>
      `After ${stay.minutes > 0 ? hoursAndMinutes(stay.minutes) : 'a stop'}${place(stay)}`,
    leavesOutside: (number) => `Leaves ${activityCount(number)} outside`,
    confirmPicked: (end) => `End this shift on ${end}?`,
    pick: 'Pick the end time',
  },

  activities: {
    title: 'Activities',
    quickTitle: 'Log an activity',
    quickHint: 'Hold to add a note',
    undo: 'Undo',
    undoNamed: (label) => `Undo ${label}`,
    announced: (label) => `${label} logged`,
    someOutside: (number) =>
      `${activityCount(number)} outside these times will stay on this shift’s timesheet row. Check Activities.`,
    outside: 'Outside the shift’s times',
    logged: (time, times) => (times === 1 ? `Logged ${time}` : `Logged ${time} (×${times})`),
    loggedTitle: 'Logged this shift',
    none: 'No activities logged.',
    add: 'Add activity',
    edit: 'Edit activity',
    editNamed: (label, time) => `Edit ${label}, ${time}`,
    deleteNamed: (label, time) => `Delete ${label}, ${time}`,
    activity: 'Activity',
    note: 'Note',
    addNote: 'Log with a note',
  },

  shift: {
    title: 'Shift',
    newTitle: 'New shift',
    timeCard: 'Client and time',
    ratesCard: 'Rates',
    client: 'Client',
    start: 'Start',
    end: 'End',
    dateOf: (name) => `${name} date`,
    timeOf: (name) => `${name} time`,
    breakMinutes: 'Break (minutes)',
    paidHours: 'Paid hours',
    inHoursAndMinutes: hoursAndMinutes,
    ratesRefilled: 'The hourly rate and the km rate have changed with the client.',
    hourlyRate: 'Hourly rate',
    kmRate: 'Km rate',
    km: 'Km',
    gpsKm: 'GPS measured km',
    notMeasured: 'Not measured',
    retimed: (km) => `For the new times. It was ${km}.`,
    resetKm: 'Reset km to GPS value',
    remeasured: (km) => `Measured again by this version. It was ${km}.`,
    bothKm: (typed, list) => `You typed ${typed} km. The list comes to ${list} km.`,
    useList: (km) => `Use the list’s ${km} km`,
    keepTyped: (km) => `Keep ${km} km`,
    whichKm: 'Which km should be saved?',
    addMissed: 'Add missed km',
    missed: 'Missed km',
    missedHint: 'Travel that GPS did not measure. It is added to the trips.',
    highKmRate: 'That is a very high rate for one km. For 99 cents, type 0.99.',
    zeroRates: {
      hourlyRate: 'The hourly rate is 0, so these hours earn nothing.',
      kmRate: 'The km rate is 0, so kilometres earn nothing.',
    },
    warnings: {
      future: 'This shift ends in the future. Check its dates.',
      old: 'This shift is from long ago. Check the year.',
    },
    endedEarlier: 'Ended earlier?',
    restored: 'Your unsaved changes have been brought back.',
    gone: 'This shift has been deleted.',
    overlap: (client, times) => `This overlaps another shift: ${client}, ${times}.`,
    saved: 'Shift saved',
    delete: 'Delete shift',
    confirmDelete: {
      title: 'Delete this shift?',
      message: 'Its kilometres and activities go with it. This cannot be undone.',
    },
  },

  trips: {
    purpose: 'Switch off what you do not claim.',
    modes: { vehicle: 'Vehicle', foot: 'On foot', unconfirmed: 'Unconfirmed' },
    straight: (km) => `${km} as a straight line`,
    stay: (stay) =>
      `${stay.isHalt ? 'Stopped' : 'Stayed'} ${hoursAndMinutes(stay.minutes)}${place(stay)}`,
    stops: (number) => `${counted(number, 'stop')} on the way`,
    parts: (number) => counted(number, 'part'),
    part: (number) => `Part ${number}`,
    partOf: (on, all) => `${on} of ${all}`,
    walksLeftOut: (number, km) => `${counted(number, 'walk')} left out, ${km}`,
    endAt: (time) => `End the shift at ${time}`,
    caveats: {
      unseen:
        'GPS did not see this trip, so it may not have happened. Switch it off if it did not.',
      unseenEnd:
        'GPS did not see its last part, which may not have happened. Switch that off if it did not.',
      detour: 'GPS saw a place, but not the way there or back. Switch on if you went.',
      jump: 'GPS jumped here and may have been stuck. Switch on if you travelled.',
      undated: 'GPS was silent, so this may lie outside the shift. Switch on if it was inside.',
      overLimit: 'This would take the shift past 2000 km. Type the km if it is right.',
    },
    untracked: 'Not tracked',
    causes: {
      noPermission: 'Location was not allowed',
      off: 'Location was switched off',
      paused: 'Paused while the app was in the background',
      ended: 'The phone ended the app',
      tooLong: 'The shift was over 24 hours old',
      heldBack: 'The phone held GPS back',
      weak: 'GPS was too rough while you moved',
      frozen: 'GPS was stuck on one spot',
      beforeStart: 'Before you tapped Start',
      afterStop: 'After you tapped Stop',
    },
    leaveOutWalking: 'Leave out walking',
    countWalking: 'Count walking',
    showAll: (number, km) => `Show ${number} more, ${km}`,
  },

  shifts: {
    add: 'Add a shift',
    empty: {
      title: 'No shifts yet',
      message: 'Start one on Home, or add one you have already worked.',
    },
    emptyFilter: { title: 'No shifts for this client', message: 'Add one, or show all clients.' },
    filter: 'Show shifts of',
    running: 'Running',
    typed: (figures) => `${figures} (typed)`,
  },

  clients: {
    add: 'Add a client',
    empty: 'Add your first client',
    emptyHint: 'A client’s rate goes on each shift you work for them.',
    search: 'Search clients',
    noMatch: 'No client matches',
    noMatchHint: 'Check the spelling, or try part of the name.',
    archived: 'Archived',
    markArchived: (name) => `${name} (archived)`,
  },

  client: {
    title: 'Client',
    newTitle: 'New client',
    detailsCard: 'Details',
    name: 'Name',
    ratesHint: 'New shifts take these rates. Existing shifts keep theirs.',
    kmRateOverride: 'Km rate override',
    kmRateHint: (rate) => `${rate} is your default. Leave blank to use it.`,
    archivedHint: 'Hidden from Home. Their shifts are kept.',
    delete: 'Delete client',
    confirmDelete: { title: 'Delete this client?', message: 'This cannot be undone.' },
    refuseDelete: {
      title: 'This client has shifts',
      message: 'A client with shifts cannot be deleted. Archiving hides them and keeps the shifts.',
      archivedMessage: 'A client with shifts cannot be deleted, only archived.',
    },
    archive: 'Archive',
    archived: 'Client archived',
    repeatedName: 'Another client has this name. Timesheets will not tell them apart.',
  },

  summary: {
    previous: 'Previous week',
    next: 'Next week',
    weekName: (offset) =>
      ({ '-1': 'Last week', 0: 'This week', 1: 'Next week' })[offset] ??
      (offset < 0 ? `${-offset} weeks ago` : `In ${offset} weeks`),
    thisWeek: 'Back to this week',
    byClient: 'By client',
    byDay: 'By day',
    empty: 'No completed shifts in this week.',
    backupDue: 'A month of shifts has no backup. Save one in Settings.',
    runningLeftOut: 'The running shift is left out until it stops.',
  },

  export: {
    title: 'Export',
    rangeCard: 'Timesheet',
    firstDay: 'First day',
    lastDay: 'Last day',
    clients: 'Clients',
    clientCount: (number) => counted(number, 'client'),
    format: 'Format',
    csv: 'CSV',
    preview: 'Preview',
    rows: 'Rows',
    empty: 'There are no completed shifts in this range.',
    unsaved:
      'A shift in this range has changes that were not saved. Open it from Home to include them.',
    needsPro: 'Exporting beyond the current week needs Pro.',
    freeUntil: (day) => `On the free plan, this week can be exported until the end of ${day}.`,
    action: 'Export CSV',
    failed: 'The file could not be exported. Check that there is free storage, then try again.',
  },

  settings: {
    timesheetCard: 'Timesheet',
    defaultKmRate: 'Default km rate',
    defaultKmRateHint: 'What you bill for each km on new shifts.',
    weekStart: 'Week starts on',
    currency: 'Currency',
    currencyHint: 'A code such as AUD or NZD. Amounts are not converted.',
    rounding: 'Round hours up',
    roundingHint: 'Applies to every shift, past ones too.',
    roundingChoice: (minutes) => (minutes === 0 ? 'Off' : `To ${minutes} min`),
    quickActivities: 'Quick activities',
    shown: (number) => `${number} shown`,
    privacyCard: 'Privacy',
    diagnostics: 'Share diagnostics',
    diagnosticsHint: 'Crash and usage counts. Never places, names or notes.',
    location: 'Location settings',
    privacyPolicy: 'Privacy policy',
    locationInBrowser: 'Change these in your browser’s site settings.',
    erase: 'Delete all data',
    eraseMessage:
      'This deletes every shift, client and setting on this device, and cannot be undone. Pro and your diagnostics choice stay.',
    eraseField: 'Type DELETE to confirm',
    eraseUnfinished: 'Your log is empty. Its last traces will be removed at the next launch.',
    eraseFailed: 'Not everything could be deleted. Try again.',
  },

  backup: {
    card: 'Backup',
    save: 'Save a backup',
    toFolder: 'Save a backup to a folder',
    lastSaved: (time) => `Last saved ${time}`,
    neverSaved: 'Never saved',
    warning:
      'The file holds your whole log, with client notes and the locations of your shifts. It is not encrypted, so keep it somewhere private.',
    wasKept: {
      title: 'Did you save the file?',
      message: 'It is a backup only once it is somewhere outside this app, such as Files or Drive.',
    },
    kept: 'Yes, saved',
    notKept: 'No',
    reading: 'Reading the backup',
    restore: 'Restore from a backup',
    confirmRestore: 'Restore this backup?',
    contents: (shifts, clients, lastDay) =>
      `${counted(clients, 'client')} and ${counted(shifts, 'shift')}${lastDay ? `, the last on ${lastDay}` : ''}`,
    holds: (contents, day) => `The file${day ? `, saved ${day},` : ''} holds ${contents}.`,
    wasRunning: 'A shift that was running in it comes back ended at its last sign.',
    replaces: 'It replaces your settings and all that is here now.',
    willLose: (kinds) =>
      `Missing from the file or changed since, and will be lost: ${kinds.join('; ')}.`,
    newer: {
      shifts: (number) => counted(number, 'shift'),
      clients: (number) => counted(number, 'client'),
      isRunning: () => 'the shift that is running now',
    },
    replacesDamaged: 'It replaces the log that cannot be read, whose file is kept.',
    replace: 'Restore',
    restored: 'Backup restored',
    refused: 'This file cannot be restored',
    refusals: {
      foreign: 'It is not a backup from this app. Your log is unchanged.',
      damaged: 'It is damaged or incomplete. Your log is unchanged.',
      newer: 'It was saved by a newer version. Update the app first. Your log is unchanged.',
      unreadable: 'It could not be read. Check that there is free storage. Your log is unchanged.',
    },
  },

  losses: {
    all: (kinds) => `Damage has cost ${kinds.join('; ')}.`,
    shifts: (number) => (number ? counted(number, 'shift') : 'an unknown number of shifts'),
    clients: (number) => `the details of ${counted(number ?? 'some', 'client')}`,
    activities: (number) => activityCount(number ?? 'some'),
    settings: () => 'your settings',
    types: (number) => `${number ?? 'some'} of your quick activities`,
    shiftValues: (number) =>
      `a time, rate or km of ${counted(number, 'shift')}, marked in its notes`,
    activityValues: (number) => `the time or note of ${activityCount(number)}`,
    points: (number) => `GPS points of ${counted(number, 'shift')}, but not the km`,
  },

  recovery: {
    repair: 'Keep what can be read',
    confirm: {
      title: 'Keep what can be read?',
      message:
        'Everything readable is copied to a new log. The damaged file stays on this device until you delete all data.',
    },
    go: 'Repair',
    keeps: (contents) => `It keeps ${contents}.`,
    mendedShift: 'Damage changed this shift. Check its times, rates and km.',
    repaired: (shifts) => `${counted(shifts, 'shift')} kept. Check your recent weeks.`,
    lostClient: 'Client (name lost)',
    lostActivity: 'Activity (name lost)',
  },

  quickActivities: {
    add: 'Add an activity',
    rename: 'Rename activity',
    name: 'Name',
    renameHint: 'The new name also shows on past shifts.',
    hidden: 'Hidden',
    renameNamed: (label) => `Rename ${label}`,
    moveUp: (label) => `Move ${label} up`,
    moveDown: (label) => `Move ${label} down`,
    hide: (label) => `Hide ${label}`,
    show: (label) => `Show ${label}`,
  },

  pro: {
    title: 'Pro',
    status: 'Plan',
    free: 'Free',
    unlock: 'Unlock Pro',
    reasons: {
      clients: (limit) => `The free plan has room for ${limit} active clients.`,
      export: () => 'The free plan exports the current week.',
      activities: () => 'The free plan has the built-in activities.',
      none: () => 'One purchase lifts every limit.',
    },
    benefits: ['Unlimited clients', 'Exports of any date range', 'Custom activities'],
    neverLocked:
      'Without Pro you can always read, edit and back up every shift. Only a timesheet for another week than this one needs Pro.',
    testPurchase: 'This is a test purchase. No money is charged.',
    buy: 'Buy Pro',
    buyFor: (price) => `Buy Pro for ${price}`,
    cannotSell: 'This build of the app cannot sell Pro.',
    restore: 'Restore purchase',
    waiting: 'Waiting for the store',
    problems: {
      unreachable:
        'The store could not be reached. Try again. If you have just paid, Pro unlocks as soon as it answers.',
      pending:
        'Your purchase is waiting for approval or payment. Pro unlocks at the first launch after that.',
      unsaved:
        'You own Pro, but that could not be saved. Free some storage, then tap Restore purchase.',
    },
    notBought: 'The purchase was not completed.',
    nothingToRestore: 'The store has no Pro purchase for this account.',
    unlocked: 'Pro is unlocked',
  },
};
