// A workout's route and curves are stored uncompressed, since each report reads them whole.

export const up = (db) => db.raw('alter table workout_copies alter detail set storage external');

export const down = (db) => db.raw('alter table workout_copies alter detail set storage extended');
