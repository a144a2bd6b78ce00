export default {
  errors: {
    fileMissing: 'No file arrived. Send it as the form field “file”.',
    fileEmpty: 'This file is empty.',
    fileUnknown: 'This is not a workout file. Passada reads FIT, TCX and GPX.',
    fileDamaged: 'This file is too damaged to read. Try exporting it again.',
    fileNoWorkout: 'There is no workout in this file.',
    fileIsRoute: 'This is a route to follow, with no recorded times, so it is not a workout.',
    fileFromStrava:
      'This file was made by Strava, whose data Passada doesn’t use. Import your device’s original file instead.',
    fileTooLarge: 'This file is too large. The limit is {{megabytes}} MB, packed or unpacked.',
    fitTooLarge: 'This FIT file is too large. The limit is {{megabytes}} MB.',
    fileTooManyWorkouts: 'One file can hold at most {{limit}} workouts. Export fewer at a time.',
    fileTooSlow: 'This file could not be read in {{seconds}} seconds. Export it again and retry.',
    archiveEmpty:
      'This ZIP holds no FIT, TCX or GPX file. If it holds other ZIPs, unpack it first.',
    archiveTooManyFiles: 'A ZIP can hold at most {{limit}} files. Split it into smaller ones.',
    archiveTooLarge:
      'This ZIP is too large: it unpacks to more than {{megabytes}} MB. Split it into smaller ones.',
    noRoute: 'This workout has no route to export.',
  },
};
