// Keep this in step with docs/privacy.md.
export const privacyPolicy = [
  {
    title: 'What is stored',
    paragraphs: [
      'Your clients, shifts, activities, notes and settings, and the GPS points of each shift, are stored on this device. There is no account, and no server holds your log.',
      'An iPhone’s own backup includes the log. Android’s cloud backup does not.',
    ],
  },
  {
    title: 'Location',
    paragraphs: [
      'The app collects location to count your kilometres from Start to Stop, for at most 24 hours. If you allow it all the time, it does so even when the app is closed or not in use.',
      'Your location is never sent to us or to anyone else by the app.',
    ],
  },
  {
    title: 'What leaves this device',
    paragraphs: [
      'A timesheet goes to the app that you share it with. It holds client names and shift notes, and no locations.',
      'A backup goes to the app or the folder that you choose. It holds everything, client notes and locations too, and is not encrypted.',
      'The app store is asked whether you have bought Pro.',
      'Unless you switch off Share diagnostics, counts of crashes and of use may be sent. They hold no names, notes, places or identifier, though the server that receives them sees your IP address.',
    ],
  },
  {
    title: 'Deleting',
    paragraphs: [
      'Deleting a shift deletes its points and activities. Delete all data removes the whole log, and the app’s copies of timesheets, backups and damaged logs. It cannot reach files that you have shared.',
    ],
  },
];
