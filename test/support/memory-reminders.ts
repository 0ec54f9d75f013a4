/** The `reminders` port in memory. Tests read `scheduled` and set `permission`. */
export function createMemoryReminders() {
  const reminders = {
    scheduled: [],
    permission: 'granted',
    getPermission: async () => reminders.permission,
    requestPermission: async () => reminders.permission,
    async replaceAll(requests) {
      reminders.scheduled = requests;
    },
    clear: () => reminders.replaceAll([]),
    subscribe: () => () => undefined,
  };
  return reminders;
}
