/** The parameters with which to open each route, for a phone that holds the sample family. */
export async function loadScreenParams(listRecords, { profileId, day }) {
  async function findId(kind, filter = { profileId }) {
    const [{ id }] = await listRecords(kind, { ...filter, order: 'desc', limit: 1 });
    return id;
  }
  const recordId = await findId('bodyRecord');
  const habitId = await findId('habit');
  const defId = 'goblet-squat';
  const [liftEntry] = await listRecords('exerciseEntry', { profileId, lookupKey: defId, limit: 1 });

  return {
    AddExercise: { profileId, day },
    AddFood: { profileId, day, slot: 'lunch' },
    AddProfile: {},
    AddReading: { profileId, draft: { weightKg: 70, measuredAt: `${day}T00:00:00Z` } },
    Article: { contentId: 'slow-breathing' },
    Backup: {},
    DeleteAccount: {},
    Device: { deviceId: await findId('device', {}) },
    Diet: {},
    EditGirths: { recordId: await findId('measureRecord') },
    EditHabit: { habitId },
    EditMood: { entryId: await findId('emotionEntry') },
    EditProfile: { profileId },
    EditReading: { recordId },
    Exercise: {},
    ExerciseEntry: { entryId: liftEntry.id },
    ExerciseProgress: { profileId, defId },
    Export: {},
    Girth: {},
    Habit: { habitId },
    HabitDay: { profileId, day },
    HabitTemplates: { profileId },
    Goal: {},
    Health: {},
    Links: {},
    WeeklyReview: {},
    Heights: { profileId },
    Import: {},
    Inquiries: {},
    JumpRope: { profileId },
    LogExercise: { profileId, day, defId },
    Meal: { mealId: await findId('meal') },
    Mood: {},
    MyMeal: {},
    NewHabit: { profileId, templateId: 'daily-walk' },
    NewInquiry: {},
    NewMood: { profileId, day },
    Notifications: {},
    PairDevice: {},
    PairedDevices: {},
    Profiles: {},
    Reading: { recordId },
    Routine: { profileId, routineId: await findId('routine') },
    ScaleMeasure: {},
    Share: { profileId, day },
    ShopItem: { itemId: 'yoga-mat' },
    SignInAgain: {},
    Sync: {},
    TapeMeasure: { profileId, day },
    Trend: {},
    UnclearReadings: {},
    UnknownDevice: { bleId: 'unknown' },
    Workout: { profileId, day: liftEntry.day },
  };
}

/** Adds the account-level records that the tour needs and the sample family lacks. */
export async function addTourRecords(writer) {
  const timestamp = '2026-05-02T07:10:00Z';
  await writer.create('device', {
    kind: 'scale',
    name: 'Guest scale',
    pairedAt: timestamp,
    users: [],
  });
  await writer.create('inquiry', {
    category: 'device',
    text: 'My scale blinks.',
    photoIds: [],
    createdAt: timestamp,
  });
}
