export default {
  errors: {
    fileMissing: 'No file arrived. Send it as the form field “file”.',
    fileEmpty: 'This file is empty.',
    fileUnknown: 'This is not a workout file. Passada reads FIT, TCX and GPX.',
    fileDamaged: 'This file is too damaged to read. Try exporting it again.',
    fileEncoding: 'This file is saved as UTF-16. Save it as UTF-8, or export it again.',
    fileNoWorkout: 'There is no workout in this file.',
    fileIsRoute: 'This is a route to follow, with no recorded times, so it is not a workout.',
    fileFromStrava:
      'This file was made by Strava, whose data Passada doesn’t use. Import your device’s original file instead.',
    fileTooLarge:
      'This file is too large. The limit is {{megabytes}} MB, packed or unpacked, and 1 GB for a ZIP of many files.',
    fitTooLarge: 'This FIT file is too large. The limit is {{megabytes}} MB.',
    fileTooManyWorkouts: 'One file can hold at most {{limit}} workouts. Export fewer at a time.',
    fileTooSlow: 'This file could not be read in {{seconds}} seconds. Export it again and retry.',
    archiveEmpty: 'This ZIP holds no workout in FIT, TCX or GPX.',
    archiveLocked:
      'This ZIP has a password, or is packed in an unusual way. Unpack it and zip it again.',
    archiveTooManyFiles:
      'A ZIP can hold at most {{limit, number}} files. Split it into smaller ones.',
    archiveTooLarge:
      'This ZIP unpacks to more than {{megabytes}} MB, far more than its size suggests. Unpack it and pick the workout files.',
    archiveTooDeep:
      'This ZIP holds ZIPs more than {{limit}} levels deep. Unpack the outer one first.',
    noSessionFile: 'There is no run, walk or ride here to make a workout file of.',
    noPowerTargets:
      'A ZWO file needs a ride with power targets, and your threshold power. Use FIT instead.',
    noRoute: 'This workout has no route to export.',
  },
};
